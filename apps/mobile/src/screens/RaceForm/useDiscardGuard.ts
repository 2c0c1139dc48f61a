import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';

/** Holds back any way of leaving a screen with unsaved work until the owner has answered. */
export function useDiscardGuard(hasUnsavedWork: boolean) {
  const navigation = useNavigation();
  const [heldAction, setHeldAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedWork, ({ data }) => setHeldAction(data.action));

  // Reloading or closing a browser tab is outside the navigator.
  useEffect(() => {
    if (Platform.OS !== 'web' || !hasUnsavedWork) return;
    const ask = (event: Event) => event.preventDefault();
    window.addEventListener('beforeunload', ask);
    return () => window.removeEventListener('beforeunload', ask);
  }, [hasUnsavedWork]);

  return {
    isAsking: heldAction !== null,
    stay: () => setHeldAction(null),
    leave: () => {
      setHeldAction(null);
      if (heldAction) navigation.dispatch(heldAction);
    },
  };
}
