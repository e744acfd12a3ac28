import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { useHasRoomForPictures } from '../../hooks/screenRoom';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useBackKey } from '../../hooks/useBackKey';
import { isInBrowserTab } from '../../config/browserTab';
import { useOverlays } from '../../stores/overlays';
import { saveSettings, useSettings } from '../../stores/settings';
import { useTolerances } from '../../stores/tolerances';
import { LanguageChoice } from '../profile/LanguageChoice';
import { MedicalDisclaimer } from '../profile/MedicalDisclaimer';
import { ToleranceEditor } from '../tolerances/ToleranceEditor';
import { SlideArt } from './SlideArt';
import { StepDots } from './StepDots';

const STEPS = ['verdict', 'teach', 'diary', 'disclaimer', 'tolerances'] as const;

function Heading({ text }: { text: string }): ReactElement {
  return (
    <AppText role="heading" variant="headline">
      {text}
    </AppText>
  );
}

export function OnboardingScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [index, setIndex] = useState(() =>
    useSettings.getState().disclaimerAcceptedAt ? STEPS.length - 1 : 0,
  );
  const hasTolerances = useTolerances(
    ({ chosen }) => chosen.tolerances.length + chosen.foodTolerances.length > 0,
  );
  const underSheet = useOverlays((state) => state.openSheets > 0);
  const hasRoom = useHasRoomForPictures();
  const step = STEPS[index] ?? 'tolerances';

  const next = (): void => setIndex(index + 1);
  const back = (): void => setIndex(index - 1);
  useBackKey(useIsFocused() && index > 0 && !underSheet ? back : undefined);

  const header = (
    <View className="h-16 flex-row items-center justify-center">
      {index > 0 && (
        <IconButton icon="arrow-back" label={t('common.back')} onPress={back} className="absolute -left-3" />
      )}
      <StepDots step={index} steps={STEPS.length} />
    </View>
  );

  if (step === 'tolerances') {
    const finish = (): Promise<void> => saveSettings({ onboardedAt: Date.now() });
    return (
      <Page
        key={step}
        header={header}
        footer={
          <Button label={t(hasTolerances ? 'onboarding.finish' : 'onboarding.skip')} onPress={finish} />
        }
      >
        <Heading text={t('tolerances.title')} />
        <ToleranceEditor />
      </Page>
    );
  }

  if (step === 'disclaimer') {
    const accept = (): Promise<void> => saveSettings({ disclaimerAcceptedAt: Date.now() }).then(next);
    return (
      <Page
        key={step}
        header={header}
        footer={<Button label={t('onboarding.disclaimer.accept')} onPress={accept} />}
      >
        <Heading text={t('onboarding.disclaimer.title')} />
        <MedicalDisclaimer folded />
      </Page>
    );
  }

  // Before anything is entered, since an iPhone gives the installed app a storage of its own.
  const asksToInstall = index === 0 && isInBrowserTab();
  const footer = (
    <>
      <Button label={t('onboarding.next')} onPress={next} />
      <Button
        variant="plain"
        label={t('onboarding.restore')}
        onPress={() => navigation.navigate('FirstRestore')}
      />
    </>
  );
  return (
    <Page header={header} footer={footer}>
      {hasRoom && <SlideArt slide={step} />}
      <View className="grow gap-2 pt-2">
        <Heading text={t(`onboarding.${step}.title`)} />
        <AppText variant="lead" tone="muted">
          {t(`onboarding.${step}.body`)}
        </AppText>
      </View>
      {asksToInstall && <Notice icon="install-mobile" text={t('onboarding.browserTab')} />}
      {index === 0 && <LanguageChoice />}
    </Page>
  );
}
