import type { ReactElement } from 'react';

export function SampleSheet(_: { onClose: () => void }): ReactElement | null {
  return null;
}
