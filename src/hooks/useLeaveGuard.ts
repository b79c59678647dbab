import { usePreventRemove } from 'expo-router';
import { useState } from 'react';

/**
 * While `active`, leaving the screen waits for `mayLeave`. Gives a function that lifts the guard,
 * for leaving after a save.
 */
export function useLeaveGuard(active: boolean, mayLeave: () => Promise<boolean>): () => void {
  const [lifted, setLifted] = useState(false);
  const disable = usePreventRemove(active && !lifted, ({ repeat }) => {
    void mayLeave().then((allowed) => {
      if (!allowed) return;
      setLifted(true);
      repeat();
    });
  });
  return () => {
    setLifted(true);
    disable();
  };
}
