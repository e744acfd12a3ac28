import { useEffect, useState } from 'react';

/** Most cameras that have read nothing by then are too close to focus. */
const SLOW_AFTER_MS = 6000;

/** Whether the user has been aiming for long enough to want a tip. */
export function useIsSlow(): boolean {
  const [isSlow, setSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSlow(true), SLOW_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);
  return isSlow;
}
