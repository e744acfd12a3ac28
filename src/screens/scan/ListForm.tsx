import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { TextField } from '../../components/TextField';
import { printedDigits } from '../../domain/barcodes/barcode';
import { MAX_LABEL_LENGTH } from '../../domain/labels/labelReading';
import type { Scan } from '../../domain/scan/scan';
import { MAX_PRODUCT_NAME_LENGTH } from '../../domain/scan/scanLists';
import { useListDraft } from '../../hooks/scan/useListDraft';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useUnsavedGuard } from '../../hooks/useUnsavedGuard';
import { useVoice } from '../../hooks/useVoice';

export function ListForm({ scan, recognised }: { scan?: Scan; recognised?: string }): ReactElement {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const voice = useVoice();
  const navigation = useAppNavigation();
  const draft = useListDraft(scan, recognised);
  const allowLeaving = useUnsavedGuard(draft.isUnsaved);
  const [triedEmpty, setTriedEmpty] = useState(false);
  const [refusedText, setRefusedText] = useState<string>();
  const isEmpty = draft.text.trim() === '';
  const limit = voice.number(MAX_LABEL_LENGTH);
  const cutNotice = draft.wasCut ? t('scan.editor.cut', { limit }) : undefined;
  useAnnouncement(cutNotice);

  const saveAndShow = async (): Promise<void> => {
    const scanId = await draft.save();
    if (scanId === null) return setRefusedText(draft.text);
    allowLeaving();
    if (scan) navigation.popTo('ScanResult', { scanId });
    else navigation.replace('ScanResult', { scanId });
  };

  const analyse = (): unknown => (isEmpty ? setTriedEmpty(true) : saveAndShow());

  return (
    <Screen
      title={t('scan.editor.title')}
      footer={<Button label={t('scan.editor.analyse')} onPress={analyse} />}
    >
      {recognised !== undefined && <AppText tone="muted">{t('scan.editor.compare')}</AppText>}
      {cutNotice ? <Notice icon="content-cut" text={cutNotice} /> : null}
      <TextField
        label={t('scan.editor.text')}
        placeholder={t('scan.editor.placeholder')}
        hint={t('common.counter', { used: voice.number(draft.text.length), limit })}
        error={
          triedEmpty && isEmpty
            ? t('scan.editor.empty')
            : refusedText === draft.text
              ? t('scan.editor.notAList')
              : undefined
        }
        value={draft.text}
        onChangeText={draft.setText}
        multiline
        autoFocus={isEmpty}
        autoCapitalize="none"
        autoCorrect={false}
        style={{ height: height / 3 }}
      />
      <TextField
        label={t('scan.editor.name')}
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
    </Screen>
  );
}
