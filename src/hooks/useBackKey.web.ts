import { useEffect } from 'react';

/** Escape is the browser's Back key. */
export function useBackKey(onBack: (() => void) | undefined): void {
  useEffect(() => {
    const listener = (event: KeyboardEvent): void => {
      if (event.key === 'Escape') onBack?.();
    };
    document.addEventListener('keydown', listener);
    return () => document.removeEventListener('keydown', listener);
  }, [onBack]);
}
