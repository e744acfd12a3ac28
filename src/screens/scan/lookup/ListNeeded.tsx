import { useState, type ReactElement } from 'react';
import { Loaded } from '../../../components/Loaded';
import type { Scan } from '../../../domain/scan/scan';
import { useTaughtProduct } from '../../../hooks/scan/storedScans';
import { AskForList } from './AskForList';
import { AskIfStillSame } from './AskIfStillSame';

/** Stands in for the verdict of a scan that has no ingredient list yet. */
export function ListNeeded({ scan }: { scan: Scan }): ReactElement {
  const taught = useTaughtProduct(scan.barcode);
  const [declinedId, setDeclinedId] = useState<string>();
  return (
    <Loaded query={taught}>
      {(product) =>
        product && declinedId !== scan.id ? (
          <AskIfStillSame scan={scan} product={product} onDecline={() => setDeclinedId(scan.id)} />
        ) : (
          <AskForList scan={scan} />
        )
      }
    </Loaded>
  );
}
