import axios, { type AxiosRequestConfig } from 'axios';
import { SERVER_URL } from '../../constants/server';
import { REQUEST_TIMEOUT_MS, SLOW_REPLY_MS, UPLOAD_STALL_MS } from '../../constants/timing';
import { setOffline } from '../../store/connection';
import { endSession, useSession } from '../../store/session';
import { toFailure } from './failure';

export const http = axios.create({ baseURL: SERVER_URL, timeout: REQUEST_TIMEOUT_MS });

/** Calls the server as the signed-in owner and returns the reply's body. Throws a `RequestFailure`. */
export async function request<Reply = void>(config: AxiosRequestConfig): Promise<Reply> {
  const { token } = useSession.getState();
  // Only reads are timed: a write may be a large upload.
  const isRead = (config.method ?? 'GET').toUpperCase() === 'GET';
  const slowTimer = isRead ? setTimeout(() => setOffline(true), SLOW_REPLY_MS) : undefined;
  try {
    const headers = { ...(token && { Authorization: `Bearer ${token}` }), ...config.headers };
    return (await http.request<Reply>({ ...config, headers })).data;
  } catch (error) {
    const failure = toFailure(error);
    if (failure.code === 'unreachable') setOffline(true);
    // A late refusal of an earlier token must not end the session that replaced it.
    if (failure.status === 401 && token && token === useSession.getState().token) endSession('expired');
    throw failure;
  } finally {
    clearTimeout(slowTimer);
  }
}

/** As `request`, for a large body. A weak signal is given all the time it needs while bytes keep moving. */
export async function upload<Reply>(config: AxiosRequestConfig, onProgress: (percent: number) => void): Promise<Reply> {
  const stalled = new AbortController();
  const watch = () => setTimeout(() => stalled.abort(), UPLOAD_STALL_MS);
  let timer = watch();
  try {
    return await request<Reply>({
      ...config,
      timeout: 0,
      signal: stalled.signal,
      onUploadProgress: ({ progress = 0 }) => {
        clearTimeout(timer);
        timer = watch();
        onProgress(Math.floor(progress * 100));
      },
    });
  } finally {
    clearTimeout(timer);
  }
}

/** Asks whether the server answers promptly, and records the result. */
export async function probeServer(): Promise<void> {
  try {
    await http.get('/health', { timeout: SLOW_REPLY_MS });
    setOffline(false);
  } catch {
    setOffline(true);
  }
}

/** A path with each value escaped, since ids can come from a link: path`/races/${id}`. */
export function path(parts: TemplateStringsArray, ...values: string[]): string {
  return String.raw({ raw: parts }, ...values.map(encodeURIComponent));
}
