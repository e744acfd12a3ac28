import { read } from '../../db/connection';
import { selectScan } from '../../db/scans';
import type { Scan } from '../../domain/scans/scan';
import { i18n } from '../../i18n/i18n';
import { showMessage, useOverlays } from '../../stores/overlays';
import type { AppNavigation } from '../useAppNavigation';
import { scanTitle } from './scanTitle';

/** A new message would take away the one on screen, and with it the chance to undo. */
function whenNoMessageShows(): Promise<void> {
  return new Promise((resolve) => {
    if (!useOverlays.getState().message) return resolve();
    const stop = useOverlays.subscribe(({ message }) => {
      if (message) return;
      stop();
      resolve();
    });
  });
}

function textFor(scans: readonly Scan[]): string {
  const [first] = scans;
  const total = scans.length;
  const found = scans.filter((scan) => scan.status === 'ready').length;
  if (first && total === 1)
    return i18n.t(`products.settled.${found ? 'found' : 'listNeeded'}`, { name: scanTitle(first) });
  return i18n.t(`products.settled.${found === total ? 'allFound' : 'several'}`, {
    total,
    found,
    open: total - found,
  });
}

/** Says that these scans were looked up, leaving out any that are deleted by then. */
export async function tellSettled(ids: readonly string[], navigation: AppNavigation): Promise<void> {
  await whenNoMessageShows();
  const stored = await Promise.all(ids.map((id) => read((db) => selectScan(db, id))));
  const scans = stored.flatMap((scan) => scan ?? []);
  const [first] = scans;
  if (!first) return;

  const view = (): void =>
    scans.length === 1
      ? navigation.navigate('ScanResult', { scanId: first.id })
      : navigation.navigate('ScanHistory');
  const params = navigation.getState()?.routes.at(-1)?.params;
  const isInView = scans.length === 1 && params && 'scanId' in params && params.scanId === first.id;
  showMessage({
    text: textFor(scans),
    action: isInView ? undefined : { label: i18n.t('products.settled.view'), run: view },
  });
}
