import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import type { LabelReading } from '../../../domain/labels/labelReading';
import { marksToCheck, mayGoOn } from '../../../domain/scan/checkList';

interface PhotoAdviceProps {
  reading: LabelReading;
  onRest: () => void;
}

/** The one thing to do with the text of a photo: take it again, add the rest, or check the marked words. */
export function PhotoAdvice({ reading, onRest }: PhotoAdviceProps): ReactElement {
  const { t } = useTranslation();
  const count = marksToCheck(reading).length;
  if (mayGoOn(reading)) {
    return (
      <Notice icon="content-cut" text={t('scan.editor.mayGoOn')}>
        <Button variant="tonal" icon="add-a-photo" label={t('scan.editor.photographRest')} onPress={onRest} />
      </Notice>
    );
  }
  if (!reading.isList) return <Notice icon="flip-camera-android" text={t('scan.editor.wrongSide')} />;
  return (
    <AppText tone="muted">{count > 0 ? t('scan.editor.check', { count }) : t('scan.editor.compare')}</AppText>
  );
}
