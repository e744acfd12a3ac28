import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Loaded } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import type { Reason } from '../../domain/scan/teaching';
import { useScan } from '../../hooks/scan/storedScans';
import type { ListPhoto } from '../../hooks/scan/useListDraft';
import { ListForm } from './editor/ListForm';

type ListEditorParams = {
  /** The scan that the list completes or corrects. Without one, it becomes a new scan. */
  scanId?: string;
  photo?: ListPhoto;
  /** Why the list will differ from the scan's, if the user has said. */
  reason?: Reason;
};

export function ListEditorScreen({ route }: StaticScreenProps<ListEditorParams>): ReactElement {
  const { t } = useTranslation();
  const { scanId, photo, reason } = route.params;
  const query = useScan(scanId ?? null);
  if (!scanId || query.data !== undefined)
    return <ListForm scan={query.data ?? undefined} photo={photo} reason={reason} />;
  return (
    <Screen title={t('scan.editor.title')}>
      <Loaded query={query}>{() => null}</Loaded>
    </Screen>
  );
}
