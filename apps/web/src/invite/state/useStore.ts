import { useLayoutEffect, useState } from 'preact/hooks';
import type { Store } from './Store';

/** A store's current state, or undefined on the server and until the script has made the store. */
export function useStore<State>(store: Store<State> | undefined): State | undefined {
  const [, setSeen] = useState(store?.state);
  useLayoutEffect(() => store?.subscribe(() => setSeen(store.state)), [store]);
  return store?.state;
}
