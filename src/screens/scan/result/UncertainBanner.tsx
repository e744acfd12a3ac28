import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/Notice';
import type { Assessment } from '../../../domain/scoring/assessment';
import { useVoice } from '../../../hooks/useVoice';
import { wordUncertainty } from '../../../wording/scan/wordVerdict';

export function UncertainBanner({ assessment }: { assessment: Assessment }): ReactElement {
  const { t } = useTranslation();
  const voice = useVoice();

  return (
    <Notice
      icon="help-outline"
      title={t('scan.result.uncertain.title')}
      text={wordUncertainty(assessment, voice)}
    />
  );
}
