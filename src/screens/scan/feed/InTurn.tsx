import { useEffect, useId, type ReactNode } from 'react';
import { create } from 'zustand';

/** Several frames: Android prepares a new view before it destroys those that React removed earlier. */
const HANDOVER_MS = 150;

const useCamera = create(() => ({ holder: null as string | null, freeAt: 0 }));

/**
 * Shows a `CameraView` only once the one before it is gone. On Android, destroying one unbinds every camera of
 * the app, and a newer one then stays black.
 */
export function InTurn({ children }: { children: ReactNode }): ReactNode {
  const id = useId();
  const { holder, freeAt } = useCamera();

  useEffect(() => {
    if (holder !== null) return;
    const take = (): void => useCamera.setState((camera) => ({ holder: camera.holder ?? id }));
    const wait = freeAt - performance.now();
    if (wait <= 0) return take();
    const timer = setTimeout(take, Math.min(wait, HANDOVER_MS));
    return () => clearTimeout(timer);
  }, [id, holder, freeAt]);

  useEffect(
    () => () => {
      if (useCamera.getState().holder === id)
        useCamera.setState({ holder: null, freeAt: performance.now() + HANDOVER_MS });
    },
    [id],
  );

  return holder === id && children;
}
