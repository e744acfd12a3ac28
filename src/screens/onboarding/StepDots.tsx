import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

/** `step` counts from 0. */
export function StepDots({ step, steps }: { step: number; steps: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="img"
      aria-label={t('onboarding.step', { step: step + 1, steps })}
      className="flex-row gap-1.5"
    >
      {Array.from({ length: steps }, (_, index) => (
        <View
          key={index}
          className={`h-1.5 rounded-full ${index === step ? 'w-6 bg-action' : 'w-1.5 bg-outline'}`}
        />
      ))}
    </View>
  );
}
