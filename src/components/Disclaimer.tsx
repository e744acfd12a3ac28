import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from './AppText';

export function Disclaimer(): ReactElement {
  const { t } = useTranslation();
  return (
    <AppText variant="caption" tone="hint" className="pt-2 text-center">
      {t('common.disclaimer')}
    </AppText>
  );
}
