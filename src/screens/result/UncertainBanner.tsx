import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import type { Assessment } from '../../domain/scoring/assessment';
import { useNameList } from './useNameList';

export function UncertainBanner({ assessment }: { assessment: Assessment }): ReactElement {
  const { t } = useTranslation();
  const nameList = useNameList();
  const { uncertaintyCauses, matches, confidence } = assessment;

  const causes = uncertaintyCauses.map((cause) =>
    t(`result.uncertain.${cause}`, {
      percent: Math.floor(confidence * 100),
      tokens: nameList(matches.filter((match) => match.doubt === cause).map((match) => `“${match.token}”`)),
    }),
  );
  return <Notice icon="help-outline" title={t('result.uncertain.title')} text={causes.join(' ')} />;
}
