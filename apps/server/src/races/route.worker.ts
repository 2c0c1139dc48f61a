import { parentPort, workerData } from 'node:worker_threads';
import { Refusal } from '../http/refusal';
import { type PreparedRoute, prepareRouteBody, type RouteBody } from './routeReading';

/** An error loses its class between threads, so a refusal crosses as plain data. */
export type RouteWorkerReply = PreparedRoute | Pick<Refusal, 'code' | 'message'>;

function reply(message: RouteWorkerReply): void {
  parentPort?.postMessage(message);
}

prepareRouteBody(workerData as RouteBody).then(reply, (error: unknown) => {
  if (!(error instanceof Refusal)) throw error;
  reply({ code: error.code, message: error.message });
});
