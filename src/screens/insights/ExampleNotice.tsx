import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';

export function ExampleNotice(): ReactElement {
  const { t } = useTranslation();
  return <Notice text={t('insights.example.notice')} />;
}
