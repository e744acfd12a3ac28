import type { ReactElement } from 'react';
import type { Scan } from '../../domain/scans/scan';

export function AiAnalysisPanel(_: { scan: Scan }): ReactElement | null {
  return null;
}
