import { useEffect, useState } from 'react';

const DOUBLE_TAP_MS = 350;

/** False for a blink after `subject` changes, so that the second half of a double tap can't act on what came next. */
export function useHasSettled(subject: unknown): boolean {
  const [settledOn, setSettledOn] = useState(subject);
  useEffect(() => {
    if (settledOn === subject) return;
    const timer = setTimeout(() => setSettledOn(subject), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [settledOn, subject]);
  return settledOn === subject;
}
