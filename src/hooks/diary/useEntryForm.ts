import { zodResolver } from '@hookform/resolvers/zod';
import {
  get,
  useForm,
  useWatch,
  type FieldError,
  type FieldPath,
  type FieldPathValue,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { removeEntry, saveDraft } from '../../actions/diary/changeDiary';
import {
  MAX_ENTRY_TEXT_LENGTH,
  MAX_MEAL_NAME_LENGTH,
  MAX_REMEDY_NAME_LENGTH,
} from '../../domain/diary/entries';
import {
  entryDraftSchema,
  hasInputForOtherType,
  type DraftProblem,
  type EntryDraft,
} from '../../domain/diary/entryDraft';
import { askToConfirm } from '../../stores/overlays';
import { useAppNavigation } from '../useAppNavigation';
import { useUnsavedGuard } from '../useUnsavedGuard';

/** Nothing is missing until the user tries to save. Other problems show at once. */
const ONLY_ON_SAVE: readonly DraftProblem[] = ['nameMissing', 'nothingRated', 'textMissing'];

const LONGEST: Record<string, number> = { text: MAX_ENTRY_TEXT_LENGTH, remedy: MAX_REMEDY_NAME_LENGTH };

export interface EntryForm {
  draft: EntryDraft;
  set: <Field extends keyof EntryDraft>(field: Field, value: FieldPathValue<EntryDraft, Field>) => void;
  /** What is wrong with a field, in the user's language. */
  problemAt: (path: FieldPath<EntryDraft>) => string | undefined;
  /** Whether a save was tried that the problems still stand in the way of. */
  refused: boolean;
  save: () => Promise<void>;
  remove: (() => Promise<void>) | null;
}

export function useEntryForm(opening: EntryDraft, entryId: string | undefined): EntryForm {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { control, formState, handleSubmit, setValue, trigger } = useForm<EntryDraft>({
    defaultValues: opening,
    resolver: zodResolver(entryDraftSchema(Date.now, entryId ? opening.moment.at : undefined)),
  });
  const { errors, isSubmitted } = formState;
  const draft = useWatch({ control }) as EntryDraft;
  const allowLeaving = useUnsavedGuard(
    JSON.stringify({ ...draft, type: opening.type }) !== JSON.stringify(opening),
  );

  // The diary shows what was saved, but a meal that was opened from a pattern returns to that pattern.
  const leave = (): void => {
    allowLeaving();
    if (navigation.getState().routes.at(-2)?.name === 'Evidence') navigation.goBack();
    else navigation.popTo('Tabs', { screen: 'Diary' });
  };

  const agreesToDrop = (): Promise<boolean> =>
    askToConfirm({
      title: t('diary.form.otherTypes.title', { type: t(`diary.types.${draft.type}`) }),
      body: t('diary.form.otherTypes.body'),
      confirmLabel: t('diary.form.otherTypes.confirm'),
      cancelLabel: t('common.discard.cancel'),
    });

  return {
    draft,
    set: (field, value) => {
      setValue(field, value);
      // Every field, since one can settle another's problem: a stool form makes ratings optional.
      void trigger();
    },
    problemAt: (path) => {
      const error = get(errors, path) as FieldError | undefined;
      const problem = error?.message as DraftProblem | undefined;
      if (!problem || (!isSubmitted && ONLY_ON_SAVE.includes(problem))) return undefined;
      return t(`diary.problems.${problem}`, { limit: LONGEST[path] ?? MAX_MEAL_NAME_LENGTH });
    },
    refused: isSubmitted && Object.keys(errors).length > 0,
    save: handleSubmit(async (valid) => {
      if (hasInputForOtherType(valid) && !(await agreesToDrop())) return;
      await saveDraft(valid, entryId);
      leave();
    }),
    remove: entryId ? () => removeEntry(entryId).then(leave) : null,
  };
}
