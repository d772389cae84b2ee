import { useEffect, useState } from 'react';

const PAUSE_MS = 600;

/** Whether typing has paused on this text. */
export function useTypingPause(text: string): boolean {
  const [settled, setSettled] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(text), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return settled === text;
}
