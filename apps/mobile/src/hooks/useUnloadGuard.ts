import { useEffect } from 'react';
import { Platform } from 'react-native';

/** Makes a browser ask before a reload or a closed tab loses work. */
export function useUnloadGuard(hasUnsavedWork: boolean): void {
  useEffect(() => {
    if (Platform.OS !== 'web' || !hasUnsavedWork) return;
    const ask = (event: Event) => event.preventDefault();
    window.addEventListener('beforeunload', ask);
    return () => window.removeEventListener('beforeunload', ask);
  }, [hasUnsavedWork]);
}
