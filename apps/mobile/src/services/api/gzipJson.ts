/** The body for `Content-Encoding: gzip`. React Native's own networking compresses text that has that header. */
export async function gzipJson(value: unknown): Promise<string | Blob> {
  return JSON.stringify(value);
}
