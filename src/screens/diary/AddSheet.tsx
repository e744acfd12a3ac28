import type { ReactElement } from 'react';

export function AddSheet(_: { onDiaryTab: boolean; onClose: () => void }): ReactElement | null {
  return null;
}
