/** Keeps the screen on until the returned function is called. A phone that sleeps stops sending. */
export function keepScreenOn(): () => void {
  if (!('wakeLock' in navigator)) return () => undefined;

  // The browser drops the lock whenever the page is hidden, and may refuse it to save battery.
  const request = () => navigator.wakeLock.request('screen').catch(() => null);
  let lock = request();
  const release = () => void lock.then((sentinel) => sentinel?.release());
  const renew = () => {
    release();
    if (!document.hidden) lock = request();
  };

  document.addEventListener('visibilitychange', renew);
  return () => {
    document.removeEventListener('visibilitychange', renew);
    release();
  };
}
