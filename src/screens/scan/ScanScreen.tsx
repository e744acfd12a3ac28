import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { Segments } from '../../components/Segments';
import type { Barcode } from '../../domain/barcodes/barcode';
import { scanBarcode } from '../../hooks/products/scanBarcode';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { SampleSheet } from '../products/SampleSheet';
import { BarcodeField } from './BarcodeField';
import { TypeListButton } from './TypeListButton';

const MODES = ['barcode', 'list'] as const;

export function ScanScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [mode, setMode] = useState<(typeof MODES)[number]>('barcode');
  const [choosingSample, setChoosingSample] = useState(false);

  const openProduct = async (barcode: Barcode): Promise<void> =>
    navigation.navigate('ScanResult', { scanId: await scanBarcode(barcode) });

  return (
    <Screen
      title={t('common.tabs.Scan')}
      scroll={false}
      actions={
        <IconButton
          icon="history"
          label={t('scan.history')}
          onPress={() => navigation.navigate('ScanHistory')}
        />
      }
      footer={
        <>
          <Segments
            label={t('scan.modes.label')}
            options={MODES.map((value) => ({ value, label: t(`scan.modes.${value}`) }))}
            value={mode}
            onChange={setMode}
          />
          {mode === 'barcode' ? <BarcodeField onBarcode={openProduct} /> : <TypeListButton />}
        </>
      }
    >
      <View className="flex-1 justify-end">
        <Button variant="tonal" label={t('scan.sample')} onPress={() => setChoosingSample(true)} />
      </View>
      {choosingSample && <SampleSheet onClose={() => setChoosingSample(false)} />}
    </Screen>
  );
}
