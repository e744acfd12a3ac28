import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Modal, ScrollView } from 'react-native';
import { useOverlays } from '../stores/overlays';
import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';

/** Shows the question that `askToConfirm` put. */
export function Dialog(): ReactElement | null {
  const { t } = useTranslation();
  const question = useOverlays((state) => state.question);
  // An open keyboard would cover the buttons, and take the first tap on them.
  useEffect(() => {
    if (question) Keyboard.dismiss();
  }, [question]);
  if (!question) return null;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={question.title}
      onRequestClose={() => question.answer(false)}
    >
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        className="bg-scrim/60"
        contentContainerClassName="grow items-center justify-center px-6 py-16"
      >
        <Card className="w-full max-w-sm" onAccessibilityEscape={() => question.answer(false)}>
          <AppText role="heading" variant="title">
            {question.title}
          </AppText>
          <AppText tone="muted" className="pb-2">
            {question.body}
          </AppText>
          <Button label={question.confirmLabel} onPress={() => question.answer(true)} />
          <Button
            variant="tonal"
            label={question.cancelLabel ?? t('common.cancel')}
            onPress={() => question.answer(false)}
          />
        </Card>
      </ScrollView>
    </Modal>
  );
}
