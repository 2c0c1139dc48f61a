import type { Viewport } from '@race-story/core';
import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** A view's size, null until it has one, and the `onLayout` that measures it. */
export function useSize(): [Viewport | null, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Viewport | null>(null);
  const onLayout = useCallback(({ nativeEvent }: LayoutChangeEvent) => {
    const { width, height } = nativeEvent.layout;
    // In a browser, a screen that is covered by another measures nothing.
    if (width === 0 || height === 0) return;
    setSize((known) => (known?.width === width && known.height === height ? known : { width, height }));
  }, []);
  return [size, onLayout];
}
