import type { ReactElement } from 'react';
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

interface AiAnalysisPanelProps {
  scan: Scan;
  /** Only a button, until there is a result or a failure. */
  quiet?: boolean;
}

export function AiAnalysisPanel({ scan, quiet = false }: AiAnalysisPanelProps): ReactElement {
  const voice = useVoice();
  const { t } = voice;
  const premium = useEntitlement((state) => state.entitlement?.premium);
  const account = useAccount().data;
  const { result, failure, isWaiting, analyse } = useAiAnalysis(scan);
  if (result) return <AiAdvice scan={scan} result={result} />;

  const isExpired = failure === 'signInNeeded';
  const offer = t(isExpired && !account?.signedIn ? 'premium.account.login' : 'premium.ai.title');
  const isPlain = quiet && !failure;
  const button = (
    <Button
      variant={isPlain ? 'plain' : 'tonal'}
      icon={isWaiting ? 'hourglass-empty' : 'manage-search'}
      label={isWaiting ? t('premium.ai.waiting') : offer}
      disabled={isWaiting}
      onPress={analyse}
    />
  );
  if (isPlain) return button;

  return (
    <Section title={t('premium.ai.title')}>
      <Card>
        <AppText tone="muted">{t(premium ? 'premium.ai.offer' : 'premium.ai.offerWithPremium')}</AppText>
        {failure && !(isExpired && account?.signedIn) && (
          <FieldError
            message={t('premium.ai.unavailable', { reason: wordFailure(failure, voice, account?.email) })}
          />
        )}
        {button}
      </Card>
    </Section>
  );
}
