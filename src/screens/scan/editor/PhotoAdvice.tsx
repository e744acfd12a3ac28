import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { ChoiceRow } from '../../../components/ChoiceRow';
import { Notice } from '../../../components/Notice';
import { marksToCheck } from '../../../domain/scan/checkList';
import type { ListDraft } from '../../../hooks/scan/useListDraft';

interface PhotoAdviceProps {
  draft: ListDraft;
  onRest: () => void;
}

/** The one thing to do with the text of a photo: take it again, add the rest, or check the marked words. */
export function PhotoAdvice({ draft, onRest }: PhotoAdviceProps): ReactElement {
  const { t } = useTranslation();
  const { reading, asksIfWhole, isWhole, setWhole } = draft;
  const count = marksToCheck(reading).length;
  if (draft.mayGoOn) {
    return (
      <Notice icon="content-cut" text={t('scan.editor.mayGoOn')}>
        <Button variant="tonal" icon="add-a-photo" label={t('scan.editor.photographRest')} onPress={onRest} />
        {asksIfWhole && (
          <ChoiceRow
            role="checkbox"
            title={t('scan.editor.isWhole')}
            checked={isWhole}
            onPress={() => setWhole(!isWhole)}
          />
        )}
      </Notice>
    );
  }
  if (!reading.isList) return <Notice icon="flip-camera-android" text={t('scan.editor.wrongSide')} />;
  return (
    <AppText tone="muted">{count > 0 ? t('scan.editor.check', { count }) : t('scan.editor.compare')}</AppText>
  );
}
