import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { useAppNavigation } from '../../hooks/useAppNavigation';

export function SummaryLink(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  return (
    <ListRow
      icon="description"
      title={t('profile.summary')}
      detail={t('profile.summaryDetail')}
      onPress={() => navigate('Summary')}
    />
  );
}
