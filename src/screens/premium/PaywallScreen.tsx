import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { obtainPremium } from '../../actions/premium/obtainPremium';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FieldError } from '../../components/FieldError';
import { IconDisc } from '../../components/IconDisc';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { DAILY_ANALYSES } from '../../domain/api/schemas';
import { useCurrentEntitlement, useOffer, type Offer } from '../../hooks/premium/subscription';
import { useLeave } from '../../hooks/useAppNavigation';
import { useVoice } from '../../hooks/useVoice';
import { showMessage } from '../../stores/overlays';
import { wordEntitlement, wordOfferLimits } from '../../wording/premium/wordPremium';

const BENEFITS = [
  { flow: 'ai', icon: 'manage-search' },
  { flow: 'breathing', icon: 'air' },
] as const;

function Benefits(): ReactElement {
  const { t } = useTranslation();
  return (
    <Card className="gap-y-4">
      {BENEFITS.map(({ flow, icon }) => (
        <View key={flow} className="flex-row gap-3">
          <IconDisc name={icon} />
          <View className="flex-1 gap-0.5">
            <AppText variant="strong">{t(`premium.${flow}.title`)}</AppText>
            <AppText tone="muted">{t(`premium.${flow}.benefit`, { most: DAILY_ANALYSES })}</AppText>
          </View>
        </View>
      ))}
    </Card>
  );
}

function Price({ offer: { priceText: price, trialDays: days } }: { offer: Offer }): ReactElement {
  const { t } = useTranslation();
  return (
    <AppText variant="title" className="pb-1 text-center">
      {t(days > 0 ? 'premium.paywall.priceAfterTrial' : 'premium.paywall.price', { price, days })}
    </AppText>
  );
}

export function PaywallScreen(): ReactElement {
  const { t } = useTranslation();
  const leave = useLeave();
  const entitlement = useCurrentEntitlement();
  const voice = useVoice();
  const { data: offer, isError, refetch } = useOffer();
  const [problem, setProblem] = useState<'refused' | 'nothingToRestore' | 'unreachable' | null>(null);
  const limits = offer && wordOfferLimits(offer, voice);
  const subscribed = entitlement?.premium && entitlement.trialEndsAt === null;

  const obtain = async (how: 'purchase' | 'restore'): Promise<void> => {
    setProblem(null);
    const obtained = await obtainPremium(how);
    if (obtained?.premium) {
      showMessage({ text: wordEntitlement(obtained, voice) });
      leave();
    } else if (how === 'purchase') setProblem('refused');
    else setProblem(obtained ? 'nothingToRestore' : 'unreachable');
  };

  const shownProblem = isError ? 'unreachable' : problem;
  const footer = !subscribed && (
    <>
      {shownProblem && <FieldError message={t(`premium.paywall.${shownProblem}`)} />}
      {isError && <Button label={t('common.retry')} onPress={() => refetch()} />}
      {offer && (
        <>
          <Price offer={offer} />
          <Button
            label={t(offer.trialDays > 0 ? 'premium.paywall.startTrial' : 'premium.paywall.subscribe')}
            onPress={() => obtain('purchase')}
          />
        </>
      )}
    </>
  );

  return (
    <Screen title={t('premium.title')} footer={footer}>
      <AppText variant="headline" className="pb-1">
        {t('premium.paywall.headline')}
      </AppText>
      {entitlement && (subscribed || entitlement.trialEndsAt !== null) && (
        <Notice icon="star-outline" text={wordEntitlement(entitlement, voice)} />
      )}
      {limits ? <Notice text={limits} /> : null}
      <Benefits />
      <AppText tone="muted">{t('premium.paywall.staysFree')}</AppText>
      {!subscribed && (
        <Button variant="tonal" label={t('premium.paywall.restore')} onPress={() => obtain('restore')} />
      )}
    </Screen>
  );
}
