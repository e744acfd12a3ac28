import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import type { Assessment } from '../../domain/scoring/assessment';
import { nameList } from '../../i18n/nameList';
import { useFormats } from '../../i18n/useFormats';

export function UncertainBanner({ assessment }: { assessment: Assessment }): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const { uncertaintyCauses, matches, confidence } = assessment;

  const causes = uncertaintyCauses.map((cause) =>
    t(`result.uncertain.${cause}`, {
      percent: Math.floor(confidence * 100),
      tokens: nameList(
        t,
        formats,
        matches.filter((match) => match.doubt === cause).map((match) => `“${match.token}”`),
      ),
    }),
  );
  return <Notice icon="help-outline" title={t('result.uncertain.title')} text={causes.join(' ')} />;
}
