import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from './AppText';

export function Disclaimer({ brief = false }: { brief?: boolean }): ReactElement {
  const { t } = useTranslation();
  return (
    <AppText variant="caption" tone="hint" className="pt-2 text-center">
      {t(brief ? 'scan.result.disclaimer' : 'common.disclaimer')}
    </AppText>
  );
}
