import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { Segments } from '../../components/Segments';
import type { ScanTarget } from '../../domain/camera/framing';
import { useBarcodeScanning } from '../../hooks/scan/useBarcodeScanning';
import { useWarmLexicon } from '../../hooks/scan/useWarmLexicon';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { BarcodeField } from './BarcodeField';
import { BarcodeGuide } from './BarcodeGuide';
import { ListShutter } from './ListShutter';
import { SampleSheet } from './lookup/SampleSheet';
import { TypeListButton } from './TypeListButton';
import { Viewfinder } from './Viewfinder';

const TARGETS: readonly ScanTarget[] = ['barcode', 'list'];

export function ScanScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const scanning = useBarcodeScanning();
  const [target, setTarget] = useState<ScanTarget>('barcode');
  const [choosingSample, setChoosingSample] = useState(false);
  const wantsBarcode = target === 'barcode';
  const chooseSample = (): void => setChoosingSample(true);
  useWarmLexicon();

  const changeTarget = (chosen: ScanTarget): void => {
    setTarget(chosen);
    scanning.resume();
  };

  const history = (
    <IconButton
      icon="history"
      label={t('scan.history.title')}
      onPress={() => navigation.navigate('ScanHistory')}
    />
  );
  const footer = (
    <>
      <Segments
        label={t('scan.modes.label')}
        options={TARGETS.map((value) => ({ value, label: t(`scan.modes.${value}`) }))}
        value={target}
        onChange={changeTarget}
      />
      {wantsBarcode ? <BarcodeField onBarcode={scanning.open} /> : <TypeListButton />}
    </>
  );

  return (
    <Screen title={t('common.tabs.Scan')} scroll={false} actions={history} footer={footer}>
      <Viewfinder
        target={target}
        onStart={scanning.resume}
        onSighting={wantsBarcode ? scanning.onSighting : undefined}
        alternative={<Button variant="plain" label={t('scan.sample')} onPress={chooseSample} />}
      >
        {(camera) =>
          wantsBarcode ? (
            <BarcodeGuide scanning={scanning} onSample={chooseSample} />
          ) : (
            <ListShutter camera={camera} />
          )
        }
      </Viewfinder>
      {choosingSample && <SampleSheet onClose={() => setChoosingSample(false)} />}
    </Screen>
  );
}
