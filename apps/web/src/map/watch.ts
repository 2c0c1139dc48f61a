import { useLayoutEffect, useReducer, useRef } from 'preact/hooks';

/** State that changes on every frame. It lives outside Preact, so that a change renders only what depends on it. */
export class Watchable {
  private readonly watchers = new Set<() => void>();

  /** Calls `watcher` now and after every change, until the returned function is called. */
  watch(watcher: () => void): () => void {
    this.watchers.add(watcher);
    watcher();
    return () => this.watchers.delete(watcher);
  }

  protected changed(): void {
    this.watchers.forEach((watcher) => watcher());
  }
}

/** Reads a value from `source`, and renders again only when a change makes that value different. */
export function useWatched<Value>(source: Watchable, read: () => Value): Value {
  const [, renderAgain] = useReducer<number, undefined>((renders) => renders + 1, 0);
  const value = read();
  const latest = useRef({ read, value });
  latest.current = { read, value };
  useLayoutEffect(
    () =>
      source.watch(() => {
        if (latest.current.read() !== latest.current.value) renderAgain(undefined);
      }),
    [source],
  );
  return value;
}
