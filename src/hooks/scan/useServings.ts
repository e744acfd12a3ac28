import { useMemo, useState } from 'react';
import { reportFailedSave } from '../../actions/feedback';
import { saveServings } from '../../actions/scan/scans';
import type { Scan } from '../../domain/scan/scan';

/** The scan with the servings that were last chosen. They show at once, and go back if they can't be saved. */
export function useServings(stored: Scan): [Scan, (servings: number) => void] {
  const [unsaved, setUnsaved] = useState<Pick<Scan, 'servings'> | null>(null);
  const choose = (servings: number): void => {
    const choice = { servings };
    setUnsaved(choice);
    void saveServings(stored.id, servings)
      .catch(reportFailedSave)
      .finally(() => setUnsaved((latest) => (latest === choice ? null : latest)));
  };
  return [useMemo(() => ({ ...stored, ...unsaved }), [stored, unsaved]), choose];
}
