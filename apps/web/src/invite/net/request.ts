import { errorForReply } from './refusal';
import { createStallTimer } from './stallTimer';

export interface RequestOptions {
  headers: Record<string, string>;
  body?: FormData | string;
  /** How long the server may take once it has the whole body. */
  replyMs?: number;
  onProgress?: (fraction: number) => void;
}

/** One call to the API. It is built on XMLHttpRequest because `fetch` reports no upload progress. */
export function request<Reply>(method: string, path: string, options: RequestOptions): Promise<Reply> {
  const { headers, body, replyMs, onProgress } = options;
  return new Promise((resolve, reject) => {
    const xhr = new XMLHttpRequest();
    const stall = createStallTimer(() => xhr.abort());
    xhr.open(method, path);
    for (const [name, value] of Object.entries(headers)) xhr.setRequestHeader(name, value);

    xhr.upload.onprogress = ({ loaded, total }) => {
      stall.restart(loaded < total ? undefined : replyMs);
      onProgress?.(loaded / total);
    };
    xhr.onloadend = () => {
      stall.stop();
      if (xhr.status < 200 || xhr.status >= 300) return reject(errorForReply(xhr.status, xhr.responseText));
      try {
        resolve((xhr.status === 204 ? undefined : JSON.parse(xhr.responseText)) as Reply);
      } catch (error) {
        // A Wi-Fi sign-in page answers 200 with HTML, which must never count as sent.
        reject(error);
      }
    };
    stall.restart();
    xhr.send(body);
  });
}
