import fs from 'node:fs';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { expect, it, onTestFinished, vi } from 'vitest';
import { startServerProcess, temporaryFolder } from '../support';
import { createCrowd } from './crowd';
import { audit, tryFilesUnder } from './ledger';

const KILLS = 50;
const TARGETS = ['uploads', 'transcodes', 'purchases', 'deletions'];

it(`loses nothing, revives nothing and leaves no file when killed ${KILLS} times`, { timeout: 600_000 }, async () => {
  const dataDir = temporaryFolder();
  const crowd = await createCrowd(await startServerProcess({ dataDir }));
  onTestFinished(async () => {
    crowd.leaving = true;
    await (await crowd.server).stop('SIGKILL');
    fs.rmSync(dataDir, { recursive: true });
  });
  const held = () => tryFilesUnder(path.join(dataDir, 'holding')) ?? [];
  const isUnderWay = (target, leftOver) =>
    target === 'transcodes'
      ? held().some((file) => file.endsWith('display.mp4') && !leftOver.includes(file))
      : [...crowd.inFlight].some(({ activity }) => activity === target);

  const hits = Object.fromEntries(TARGETS.map((target) => [target, 0]));
  let leftOver = [];
  let interrupted = 0;
  async function killRepeatedly() {
    for (let kill = 0; kill < KILLS; kill++) {
      const server = await crowd.server;
      // The pauses are spread out, so that kills land at every stage of a request.
      await sleep((kill * 53) % 200);
      await vi.waitUntil(() => isUnderWay(TARGETS[kill % TARGETS.length], leftOver), { timeout: 60_000, interval: 1 });
      await sleep(kill % 7);
      for (const target of TARGETS) if (isUnderWay(target, leftOver)) hits[target]++;
      expect(server.output()).not.toContain('Request failed');
      crowd.server = server.stop('SIGKILL').then(() => {
        leftOver = held();
        interrupted += leftOver.length;
        return startServerProcess({ dataDir });
      });
    }
    crowd.leaving = true;
  }
  await Promise.all([killRepeatedly(), crowd.gone]);

  const findings = await audit(await crowd.server, crowd.token, crowd.ledger);
  const during = TARGETS.map((target) => `${hits[target]} during ${target}`).join(', ');
  console.log(`${KILLS} kills (${during}) caught ${interrupted} files in the holding folder: ${findings}`);
  expect(Math.min(...Object.values(hits))).toBeGreaterThan(0);
});
