import { useCallback, useEffect, useState } from 'react';
import { startOfBreath, type BreathingPattern } from '../../domain/breathing/breathing';
import { watchAppState } from '../../services/device/appState';

const TICK_MS = 100;

interface BreathingClock {
  /** Whole seconds into the exercise. */
  second: number;
  running: boolean;
  pause: () => void;
  resume: () => void;
}

/** Runs from the first render, and pauses when the app leaves the foreground. */
export function useBreathingClock(pattern: BreathingPattern): BreathingClock {
  const [{ second, runningFrom }, setClock] = useState<{ second: number; runningFrom: number | null }>({
    second: 0,
    runningFrom: 0,
  });

  useEffect(() => {
    if (runningFrom === null) return;
    // Measured, not counted: timers drift.
    const startedAt = performance.now();
    const timer = setInterval(() => {
      const reached = runningFrom + Math.floor((performance.now() - startedAt) / 1000);
      setClock((clock) =>
        clock.runningFrom === null || clock.second === reached ? clock : { ...clock, second: reached },
      );
    }, TICK_MS);
    return () => clearInterval(timer);
  }, [runningFrom]);

  const pause = useCallback(
    () => setClock((clock) => ({ second: startOfBreath(pattern, clock.second), runningFrom: null })),
    [pattern],
  );
  useEffect(() => watchAppState((state) => state !== 'active' && pause()), [pause]);

  return {
    second,
    running: runningFrom !== null,
    pause,
    resume: () => setClock({ second, runningFrom: second }),
  };
}
