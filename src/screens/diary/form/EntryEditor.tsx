import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { Screen } from '../../../components/Screen';
import { Segments } from '../../../components/Segments';
import { TextField } from '../../../components/TextField';
import { ENTRY_TYPES, isStoolOnly, MAX_ENTRY_TEXT_LENGTH } from '../../../domain/diary/entries';
import type { EntryDraft } from '../../../domain/diary/entryDraft';
import { toggledTag } from '../../../domain/diary/tags';
import { useEntryForm } from '../../../hooks/diary/useEntryForm';
import { LevelSlider } from '../controls/LevelSlider';
import { wordCounter } from '../../../wording/voice';
import { RemedyField } from '../controls/RemedyField';
import { SaveFooter } from '../controls/SaveFooter';
import { TagChips } from '../controls/TagChips';
import { MealList } from './MealList';
import { MomentFields } from './MomentFields';
import { SymptomFields } from './SymptomFields';

interface EntryEditorProps {
  opening: EntryDraft;
  /** The entry that is being edited. Its type is then fixed. */
  entryId: string | undefined;
}

export function EntryEditor({ opening, entryId }: EntryEditorProps): ReactElement {
  const { t } = useTranslation();
  const form = useEntryForm(opening, entryId);
  const { draft, set, problemAt, refused, save, remove } = form;
  const { type } = draft;
  const isStool = isStoolOnly({ ...opening.ratings, ...opening });
  const isRemedy = opening.type === 'note' && opening.tags.join() === 'medication';
  const isNote = type === 'note' && !isRemedy;
  const title = entryId
    ? t(`diary.form.edit.${isStool ? 'stool' : type}`)
    : t(opening.type === 'meal' ? 'diary.meal.new' : 'diary.form.add');

  return (
    <Screen
      title={isRemedy ? t('diary.remedy.title') : title}
      actions={remove && <IconButton icon="delete-outline" label={t('common.delete')} onPress={remove} />}
      footer={<SaveFooter refused={refused} onSave={save} />}
    >
      {!entryId && !isRemedy && opening.type !== 'meal' && (
        <Segments
          label={t('diary.form.type')}
          options={ENTRY_TYPES.map((value) => ({ value, label: t(`diary.types.${value}`) }))}
          value={type}
          onChange={(chosen) => set('type', chosen)}
        />
      )}
      <MomentFields
        moment={draft.moment}
        opening={opening.moment}
        isStored={entryId !== undefined}
        problem={problemAt('moment')}
        onChange={(moment) => set('moment', moment)}
      />
      {type === 'meal' && <MealList form={form} />}
      {type === 'symptom' && <SymptomFields form={form} stoolFirst={isStool} />}
      {isNote && (
        <TagChips chosen={draft.tags} onToggle={(tag) => set('tags', toggledTag(draft.tags, tag))} />
      )}
      {type === 'note' && draft.tags.includes('medication') && (
        <RemedyField
          value={draft.remedy}
          problem={problemAt('remedy')}
          onChange={(name) => set('remedy', name)}
        />
      )}
      {type === 'stress' && (
        <Card>
          <LevelSlider
            label={t('diary.stress.level')}
            tone="stress"
            value={draft.stressLevel}
            onChange={(level) => set('stressLevel', level)}
          />
          <AppText variant="caption" tone="hint" className="-mt-3">
            {t('diary.stress.scale')}
          </AppText>
        </Card>
      )}
      <TextField
        multiline
        label={t(isNote ? 'diary.form.note' : 'diary.form.optionalNote')}
        autoFocus={isNote && !entryId}
        value={draft.text}
        onChangeText={(text) => set('text', text)}
        error={problemAt('text')}
        hint={wordCounter(draft.text.length, MAX_ENTRY_TEXT_LENGTH, t)}
        className={isNote ? 'h-44' : 'h-24'}
      />
    </Screen>
  );
}
