import { useCallback, useRef, useState } from 'react';
import { Text } from 'react-native';
import { useAnimatedReaction } from 'react-native-reanimated';
import type { LiveTextProps } from './LiveText';

/** Text that changes with no React render, by writing to the text node that React made. */
export function LiveText({ text, ...props }: LiveTextProps) {
  const [first] = useState(() => text.value);
  const node = useRef<ChildNode>(null);
  const keepNode = useCallback((element: unknown) => {
    node.current = element instanceof HTMLElement ? element.firstChild : null;
  }, []);
  useAnimatedReaction(
    () => text.value,
    (now) => {
      if (node.current) node.current.nodeValue = now;
    },
  );
  return (
    <Text ref={keepNode} numberOfLines={1} {...props}>
      {first}
    </Text>
  );
}
