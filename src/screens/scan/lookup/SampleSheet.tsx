import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { scanBarcode } from '../../../actions/scan/scanBarcode';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { Sheet } from '../../../components/Sheet';
import { isSampleBarcode } from '../../../domain/scan/productLookup';
import { useIsOnline } from '../../../hooks/scan/useIsOnline';
import { useSamples } from '../../../hooks/scan/useSamples';
import { useAppNavigation } from '../../../hooks/useAppNavigation';

const SHOWN_AT_ONCE = 6;

/** Choosing a product is the same as reading its barcode. */
export function SampleSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const online = useIsOnline();
  const samples = useSamples();
  const [start, setStart] = useState(0);
  // Wrapping round keeps the sheet one height.
  const shown = [...samples.slice(start), ...samples.slice(0, start)].slice(0, SHOWN_AT_ONCE);
  const intro = shown.every(({ barcode }) => isSampleBarcode(barcode)) ? 'madeUp' : 'real';

  const scanSample = async (key: string): Promise<void> => {
    const scanId = await scanBarcode({ key, kind: 'product' });
    onClose();
    navigation.navigate('ScanResult', { scanId });
  };

  return (
    <Sheet title={t('scan.lookup.samples.title')} onClose={onClose}>
      <AppText tone="muted">{t(`scan.lookup.samples.${samples.length > 0 ? intro : 'none'}`)}</AppText>
      {online === false && samples.length > 0 && (
        <Notice icon="cloud-off" text={t('scan.lookup.samples.offline')} />
      )}
      <View className="-mx-4">
        {shown.map(({ barcode, productName = '' }) => (
          <ListRow key={barcode} title={productName} onPress={() => scanSample(barcode)} />
        ))}
      </View>
      {samples.length > SHOWN_AT_ONCE && (
        <Button
          variant="tonal"
          label={t('scan.lookup.samples.more')}
          onPress={() => setStart((start + SHOWN_AT_ONCE) % samples.length)}
        />
      )}
    </Sheet>
  );
}
