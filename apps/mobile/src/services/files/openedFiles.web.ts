/** Other apps cannot open a file in a web page. */
export function onFileOpened(): () => void {
  return () => undefined;
}
