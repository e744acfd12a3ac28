import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/EmptyState';
import { Loaded } from '../../../components/Loaded';
import { Screen } from '../../../components/Screen';
import { useScan } from '../../../hooks/scan/storedScans';
import { ListNeeded } from '../lookup/ListNeeded';
import { ResultEnd } from './ResultEnd';
import { ScoredScan } from './ScoredScan';

type ScanResultParams = {
  scanId: string;
  /** Whether the user came from the camera, and may have more products to scan. */
  keepsScanning?: boolean;
};

export function ScanResultScreen({ route }: StaticScreenProps<ScanResultParams>): ReactElement {
  const { t } = useTranslation();
  const { scanId, keepsScanning = false } = route.params;
  const query = useScan(scanId);
  if (query.data?.status === 'ready') return <ScoredScan scan={query.data} keepsScanning={keepsScanning} />;

  return (
    <Screen title={query.data?.productName ?? t('scan.result.title')}>
      <Loaded query={query}>
        {(scan) =>
          scan ? (
            <>
              <ListNeeded scan={scan} />
              <ResultEnd scan={scan} />
            </>
          ) : (
            <EmptyState icon="delete-outline" title={t('scan.result.gone')} />
          )
        }
      </Loaded>
    </Screen>
  );
}
