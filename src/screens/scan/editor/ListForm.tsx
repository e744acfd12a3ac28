import { useState, type ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { TextField } from '../../../components/TextField';
import { printedDigits } from '../../../domain/barcodes/barcode';
import { MAX_LABEL_LENGTH } from '../../../domain/labels/labelReading';
import { marksToCheck } from '../../../domain/scan/checkList';
import type { Scan } from '../../../domain/scan/scan';
import { MAX_PRODUCT_NAME_LENGTH, type ListReading } from '../../../domain/scan/scanLists';
import type { Loss, Reason } from '../../../domain/scan/teaching';
import { useListDraft, type ListPhoto } from '../../../hooks/scan/useListDraft';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useUnsavedGuard } from '../../../hooks/useUnsavedGuard';
import { useVoice } from '../../../hooks/useVoice';
import { wordCounter } from '../../../wording/voice';
import { askToConfirm } from '../../../stores/overlays';
import { useScanSession } from '../../../stores/scanSession';
import { nameFromList } from '../../../wording/scan/wordScans';
import { MarkedField } from './MarkedField';
import { PhotoAdvice } from './PhotoAdvice';
import { ReasonSheet } from './ReasonSheet';

interface ListFormProps {
  scan?: Scan;
  photo?: ListPhoto;
  reason?: Reason;
}

export function ListForm({ scan, photo, reason: openedFor }: ListFormProps): ReactElement {
  const { t, number } = useVoice();
  const navigation = useAppNavigation();
  const draft = useListDraft(scan, photo);
  const { reading } = draft;
  const allowLeaving = useUnsavedGuard(draft.isUnsaved);
  const isMidShop = useScanSession(({ awaitedId }) => awaitedId === scan?.id);
  const [refusal, setRefusal] = useState<{ reading: ListReading; cause: 'empty' | Loss }>();
  // A later photo replaces the screen's parameters.
  const [knownReason] = useState(openedFor);
  const [asksReason, setAsksReason] = useState(false);
  const isEmpty = reading.text.trim() === '';
  const limit = number(MAX_LABEL_LENGTH);
  const cutNotice = reading.wasCut ? t('scan.editor.cut', { limit }) : undefined;
  useAnnouncement(cutNotice);

  const saveAndShow = async (reason?: Reason): Promise<void> => {
    const saved = await draft.save(reason);
    setAsksReason('refusal' in saved && saved.refusal === 'reasonNeeded');
    if ('refusal' in saved) {
      if (saved.refusal !== 'reasonNeeded') setRefusal({ reading, cause: saved.refusal });
      return;
    }
    const { scanId } = saved;
    allowLeaving();
    if (scan) navigation.popTo('ScanResult', { scanId, keepsScanning: isMidShop });
    else navigation.replace('ScanResult', { scanId });
  };
  const analyse = (): unknown =>
    isEmpty ? setRefusal({ reading, cause: 'empty' }) : saveAndShow(knownReason);

  const photograph = (shows: 'whole' | 'rest'): void =>
    navigation.navigate('ListPhoto', { scanId: scan?.id, shows });
  const retake = async (): Promise<void> => {
    const question = {
      title: t('scan.editor.retakeQuestion.title'),
      body: t('scan.editor.retakeQuestion.body'),
      confirmLabel: t('scan.editor.retake'),
    };
    if (!draft.isCorrected || (await askToConfirm(question))) photograph('whole');
  };

  return (
    <Screen
      title={t('scan.editor.title')}
      actions={
        photo && <Button variant="plain" icon="replay" label={t('scan.editor.retake')} onPress={retake} />
      }
      footer={<Button label={t('scan.editor.analyse')} onPress={analyse} />}
    >
      {((photo && !reading.wasCut) || draft.asksIfWhole) && (
        <PhotoAdvice draft={draft} onRest={() => photograph('rest')} />
      )}
      {cutNotice ? <Notice icon="content-cut" text={cutNotice} /> : null}
      <MarkedField
        label={t('scan.editor.text')}
        placeholder={t('scan.editor.placeholder')}
        hint={wordCounter(reading.text.length, MAX_LABEL_LENGTH, t)}
        error={refusal?.reading === reading ? t(`scan.editor.${refusal.cause}`) : undefined}
        text={reading.text}
        // The word that is being typed is not unknown yet.
        marks={marksToCheck(reading).filter(({ end }) => !draft.isCorrected || end < reading.text.length)}
        onChangeText={draft.setText}
        autoFocus={isEmpty && !photo}
      />
      {photo && !draft.mayGoOn && (
        <Button
          variant="plain"
          icon="add-a-photo"
          label={t('scan.editor.photographRest')}
          onPress={() => photograph('rest')}
        />
      )}
      <TextField
        label={t('scan.editor.name')}
        placeholder={nameFromList(reading) ?? undefined}
        value={draft.productName}
        onChangeText={draft.setProductName}
        maxLength={MAX_PRODUCT_NAME_LENGTH}
        returnKeyType="done"
      />
      {scan?.barcode && draft.isRemembered ? (
        <Notice
          icon="bookmark-border"
          text={t('scan.editor.barcode', { digits: printedDigits(scan.barcode) })}
        />
      ) : null}
      {asksReason && <ReasonSheet onChoose={saveAndShow} onClose={() => setAsksReason(false)} />}
    </Screen>
  );
}
