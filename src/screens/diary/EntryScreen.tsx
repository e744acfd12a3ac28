import type { StaticScreenProps } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { EntryRequest } from '../../actions/diary/openDraft';
import { EmptyState } from '../../components/EmptyState';
import { Loaded } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import { useOpeningDraft } from '../../hooks/diary/useOpeningDraft';
import { holdMessage } from '../../stores/overlays';
import { EntryEditor } from './form/EntryEditor';

export function EntryScreen({ route: { params } }: StaticScreenProps<EntryRequest>): ReactElement {
  const { t } = useTranslation();
  const opening = useOpeningDraft(params);

  // An undo that is still on offer could change the entry under the form.
  useEffect(holdMessage, []);

  if (opening.data)
    return <EntryEditor key={opening.dataUpdatedAt} opening={opening.data} entryId={params.entryId} />;
  return (
    <Screen title={t('common.tabs.Diary')}>
      <Loaded query={opening}>
        {() => <EmptyState icon="delete-outline" title={t('diary.form.gone')} />}
      </Loaded>
    </Screen>
  );
}
