import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { askToConfirm } from '../stores/overlays';

/** Asks before a screen with unsaved input closes. After saving, call the returned function and then navigate. */
export function useUnsavedGuard(hasUnsavedInput: boolean): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const mayLeave = useRef(false);

  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    const leave =
      mayLeave.current ||
      (await askToConfirm({
        title: t('common.discard.title'),
        body: t('common.discard.body'),
        confirmLabel: t('common.discard.confirm'),
        cancelLabel: t('common.discard.cancel'),
      }));
    if (leave) navigation.dispatch(data.action);
  });

  return () => {
    mayLeave.current = true;
  };
}
