import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Loaded } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import { useScan } from '../../hooks/scan/storedScans';
import { ListForm } from './ListForm';

type ListEditorParams = {
  /** The scan that the list completes or corrects. Without one, it becomes a new scan. */
  scanId?: string;
  /** The text read from a photo. */
  recognised?: string;
};

function ListOfScan({ scanId, recognised }: ListEditorParams & { scanId: string }): ReactElement {
  const { t } = useTranslation();
  const query = useScan(scanId);
  if (query.data !== undefined) return <ListForm scan={query.data ?? undefined} recognised={recognised} />;
  return (
    <Screen title={t('scan.editor.title')}>
      <Loaded query={query}>{() => null}</Loaded>
    </Screen>
  );
}

export function ListEditorScreen({ route }: StaticScreenProps<ListEditorParams>): ReactElement {
  const { scanId, recognised } = route.params;
  return scanId ? (
    <ListOfScan scanId={scanId} recognised={recognised} />
  ) : (
    <ListForm recognised={recognised} />
  );
}
