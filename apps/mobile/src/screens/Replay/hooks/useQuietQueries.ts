import { useFocusEffect } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useCallback } from 'react';
import { AppState } from 'react-native';

/**
 * Stops all polling while this screen is in front, as if the app were in the background. Reading hundreds of moments
 * again, and saving them for offline use, would stall the replay and take bandwidth from its pictures.
 */
export function useQuietQueries(): void {
  useFocusEffect(
    useCallback(() => {
      const quieten = () => focusManager.setFocused(false);
      quieten();
      const subscription = AppState.addEventListener('change', quieten);
      return () => {
        subscription.remove();
        focusManager.setFocused(true);
      };
    }, []),
  );
}
