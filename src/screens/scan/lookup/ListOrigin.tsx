import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Tappable } from '../../../components/Tappable';
import { originOf } from '../../../domain/scan/origin';
import type { Scan } from '../../../domain/scan/scan';
import { useTaughtProduct } from '../../../hooks/scan/storedScans';
import { useVoice } from '../../../hooks/useVoice';
import { ListOriginSheet } from './ListOriginSheet';

/** Where a barcode's list came from, and the way to change that. */
export function ListOrigin({ scan }: { scan: Scan }): ReactElement | null {
  const { t } = useTranslation();
  const voice = useVoice();
  const { data: taught } = useTaughtProduct(scan.barcode);
  const [isOpen, setIsOpen] = useState(false);
  const { barcode } = scan;
  if (barcode === null || taught === undefined) return null;

  const { kind, at, product } = originOf(scan, taught);
  const text = t(`scan.lookup.origin.${kind}`, { date: voice.date(at) });
  return (
    <>
      <Tappable
        label={`${text}. ${t('scan.lookup.origin.correct')}`}
        onPress={() => setIsOpen(true)}
        className="-my-2 flex-row items-center gap-2 py-1 pl-5 pr-3"
      >
        <AppText tone="muted" className="flex-1">
          {text}
        </AppText>
        <Icon name="chevron-right" />
      </Tappable>
      {isOpen && (
        <ListOriginSheet
          scanId={scan.id}
          barcode={barcode}
          product={product}
          isEarlier={kind === 'earlier'}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
