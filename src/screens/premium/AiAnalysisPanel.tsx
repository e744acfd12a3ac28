import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FieldError } from '../../components/FieldError';
import { Section } from '../../components/Section';
import type { Scan } from '../../domain/scan/scan';
import { useAccount } from '../../hooks/premium/useAccount';
import { useAiAnalysis } from '../../hooks/premium/useAiAnalysis';
import { useVoice } from '../../hooks/useVoice';
import { useEntitlement } from '../../stores/entitlement';
import { wordFailure } from '../../wording/premium/wordPremium';
import { AiAdvice } from './AiAdvice';

export function AiAnalysisPanel({ scan }: { scan: Scan }): ReactElement {
  const { t } = useTranslation();
  const voice = useVoice();
  const premium = useEntitlement((state) => state.entitlement?.premium);
  const signedIn = useAccount().data?.signedIn;
  const { result, failure, analyse } = useAiAnalysis(scan);
  if (result) return <AiAdvice scan={scan} result={result} />;

  const signInAgain = failure === 'signInNeeded';
  return (
    <Section title={t('premium.ai.title')}>
      <Card>
        <AppText tone="muted">{t(premium ? 'premium.ai.offer' : 'premium.ai.offerWithPremium')}</AppText>
        {failure && !(signInAgain && signedIn) && (
          <FieldError message={t('premium.ai.unavailable', { reason: wordFailure(failure, voice) })} />
        )}
        <Button
          variant="tonal"
          icon="manage-search"
          label={t(signInAgain && !signedIn ? 'premium.account.login' : 'premium.ai.title')}
          onPress={analyse}
        />
      </Card>
    </Section>
  );
}
