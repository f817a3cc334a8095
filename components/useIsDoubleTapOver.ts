import {useEffect, useState} from 'react';

const DOUBLE_TAP_INTERVAL_MS = 300;

/** False just after mounting, while the tap that mounted the caller can still repeat. */
export const useIsDoubleTapOver = (): boolean => {
  const [isOver, setIsOver] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsOver(true), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, []);

  return isOver;
};
