import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { hasIngredients } from '../../domain/barcodes/barcode';
import type { BarcodeScanning } from '../../hooks/scan/useBarcodeScanning';
import { useHasElapsed } from '../../hooks/useHasElapsed';
import { CameraHint, TIP_AFTER_MS } from './CameraHint';

function AimingHint(): ReactElement {
  const { t } = useTranslation();
  const isSlow = useHasElapsed(TIP_AFTER_MS);
  return <CameraHint text={t(isSlow ? 'scan.barcode.tip' : 'scan.barcode.aim')} />;
}

function Hint({ remark }: Pick<BarcodeScanning, 'remark'>): ReactElement {
  const { t } = useTranslation();
  if (!remark || remark.outcome === 'sticker') return <AimingHint />;
  const { outcome, barcode } = remark;
  if (outcome === 'outsideFrame')
    return <CameraHint icon="crop-free" text={t('scan.barcode.outsideFrame')} />;
  if (hasIngredients(barcode.kind)) return <CameraHint icon="history" text={t('scan.barcode.held')} />;
  return <CameraHint icon="info-outline" text={t(`scan.notFood.${barcode.kind}`)} />;
}

/** What lies over the picture in barcode mode. */
export function BarcodeGuide({
  scanning,
  onSample,
}: {
  scanning: BarcodeScanning;
  onSample: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { remark, read } = scanning;
  return (
    <>
      <Hint remark={remark} />
      <View className="absolute bottom-4 left-4 right-20 items-start">
        {remark?.outcome === 'held' && hasIngredients(remark.barcode.kind) ? (
          <Button icon="refresh" label={t('scan.barcode.again')} onPress={() => read(remark.barcode)} />
        ) : (
          <Button variant="tonal" label={t('scan.sample')} onPress={onSample} />
        )}
      </View>
    </>
  );
}
