import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useUnloadGuard } from '../../hooks/useUnloadGuard';

/** Holds back any way of leaving a screen with unsaved work until the owner has answered. */
export function useDiscardGuard(hasUnsavedWork: boolean) {
  const navigation = useNavigation();
  const [heldAction, setHeldAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedWork, ({ data }) => setHeldAction(data.action));
  useUnloadGuard(hasUnsavedWork);

  return {
    isAsking: heldAction !== null,
    stay: () => setHeldAction(null),
    leave: () => {
      setHeldAction(null);
      if (heldAction) navigation.dispatch(heldAction);
    },
  };
}
