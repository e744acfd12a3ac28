import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { FieldError } from '../../components/FieldError';
import type { Scan } from '../../domain/scan/scan';
import { useAccount } from '../../hooks/premium/useAccount';
import { useAiAnalysis } from '../../hooks/premium/useAiAnalysis';
import { useVoice } from '../../hooks/useVoice';
import { wordFailure } from '../../wording/premium/wordPremium';
import { AiAdvice } from './AiAdvice';

export function AiAnalysisPanel({ scan }: { scan: Scan }): ReactElement {
  const voice = useVoice();
  const { t } = voice;
  const account = useAccount().data;
  const { result, failure, isWaiting, analyse } = useAiAnalysis(scan);
  if (result) return <AiAdvice scan={scan} result={result} />;

  const isExpired = failure === 'signInNeeded';
  const offer = t(isExpired && !account?.signedIn ? 'premium.account.login' : 'premium.ai.title');
  return (
    <>
      {failure && !(isExpired && account?.signedIn) && (
        <FieldError
          message={t('premium.ai.unavailable', { reason: wordFailure(failure, voice, account?.email) })}
        />
      )}
      <Button
        variant={failure ? 'tonal' : 'plain'}
        icon={isWaiting ? 'hourglass-empty' : 'manage-search'}
        label={isWaiting ? t('premium.ai.waiting') : offer}
        disabled={isWaiting}
        onPress={analyse}
      />
    </>
  );
}
