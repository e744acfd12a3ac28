import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';

interface SaveFooterProps {
  /** Says so here, as the field with the problem may have scrolled out of view. */
  refused: boolean;
  disabled?: boolean;
  onSave: () => unknown;
}

export function SaveFooter({ refused, disabled, onSave }: SaveFooterProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {refused && (
        <AppText variant="caption" tone="muted" className="text-center">
          {t('diary.form.refused')}
        </AppText>
      )}
      <Button label={t('common.save')} disabled={disabled} onPress={onSave} />
    </>
  );
}
