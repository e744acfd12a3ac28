import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Segments } from '../../components/Segments';
import type { ScanTarget } from '../../domain/camera/framing';
import { useBarcodeScanning } from '../../hooks/scan/useBarcodeScanning';
import { useScanTarget } from '../../hooks/scan/useScanTarget';
import { useTypedLookup } from '../../hooks/scan/useTypedLookup';
import { useWarmLexicon } from '../../hooks/scan/useWarmLexicon';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { AwaitedBarcode } from './AwaitedBarcode';
import { BarcodeGuide } from './BarcodeGuide';
import { CameraScreen } from './CameraScreen';
import { Suggestions } from './food/Suggestions';
import { ListShutter } from './ListShutter';
import { SampleSheet } from './lookup/SampleSheet';
import { LookupField } from './LookupField';
import { TypeListButton } from './TypeListButton';
import { Viewfinder } from './Viewfinder';

const TARGETS: readonly ScanTarget[] = ['barcode', 'list'];

export function ScanScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { target, awaited, choose, letGo } = useScanTarget();
  const scanning = useBarcodeScanning('Scan', target === 'list' ? awaited?.barcode : null);
  const lookup = useTypedLookup(scanning.open);
  const [choosingSample, setChoosingSample] = useState(false);
  const [isReadingPhoto, setReadingPhoto] = useState(false);
  const wantsBarcode = target === 'barcode';
  const chooseSample = (): void => setChoosingSample(true);
  useWarmLexicon();

  const changeTarget = (chosen: ScanTarget): void => {
    choose(chosen);
    lookup.close();
    scanning.resume();
  };

  const history = (
    <IconButton
      icon="history"
      label={t('scan.history.title')}
      onPress={() => navigation.navigate('ScanHistory')}
    />
  );
  const controls = (
    <>
      {awaited && !wantsBarcode && <AwaitedBarcode scan={awaited} onLetGo={letGo} />}
      <Segments
        label={t('scan.modes.label')}
        options={TARGETS.map((value) => ({ value, label: t(`scan.modes.${value}`) }))}
        value={target}
        onChange={changeTarget}
      />
      {wantsBarcode ? <LookupField lookup={lookup} /> : <TypeListButton scanId={awaited?.id} />}
    </>
  );

  return (
    <CameraScreen title={t('common.tabs.Scan')} actions={history} controls={controls}>
      {wantsBarcode && lookup.isOpen ? (
        <Suggestions lookup={lookup} />
      ) : (
        <Viewfinder
          target={target}
          onStart={scanning.resume}
          // Holding up another barcode moves on, so that its list can't go to this one.
          onSighting={wantsBarcode || (awaited && !isReadingPhoto) ? scanning.onSighting : undefined}
          alternative={<Button variant="plain" label={t('scan.sample')} onPress={chooseSample} />}
        >
          {(camera) =>
            wantsBarcode ? (
              <BarcodeGuide scanning={scanning} onSample={chooseSample} />
            ) : (
              <ListShutter
                key={awaited?.id}
                camera={camera}
                awaited={awaited}
                seesSticker={scanning.remark?.outcome === 'sticker'}
                onReading={setReadingPhoto}
                onText={(photo) => navigation.navigate('ListEditor', { scanId: awaited?.id, photo })}
              />
            )
          }
        </Viewfinder>
      )}
      {choosingSample && <SampleSheet onClose={() => setChoosingSample(false)} />}
    </CameraScreen>
  );
}
