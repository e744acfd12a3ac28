import type { ReactElement } from 'react';
import type { Scan } from '../../domain/scans/scan';

export function ListOrigin(_: { scan: Scan }): ReactElement | null {
  return null;
}
