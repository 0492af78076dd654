import { createContext, useContext, useEffect } from 'react';

/** Turns the screen's scrolling off and on. On iOS a scroll view takes over a drag that drifts, whoever holds it. */
export const ScrollLock = createContext<(isLocked: boolean) => void>(() => undefined);

export function useScrollLock(): (isLocked: boolean) => void {
  const setLocked = useContext(ScrollLock);
  // A chart can go while a finger is on it.
  useEffect(() => () => setLocked(false), [setLocked]);
  return setLocked;
}
