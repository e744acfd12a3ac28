import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { Chip } from '../../../components/Chip';
import { hasStools } from '../../../domain/diary/dayAnswers';
import type { DayQuestions } from '../../../domain/diary/dayQuestions';
import { MAX_REMEDY_NAME_LENGTH } from '../../../domain/diary/entries';
import { toggledTag, toggling } from '../../../domain/diary/tags';
import type { DayForm } from '../../../hooks/diary/useDayAnswers';
import { useOwnRemedies } from '../../../hooks/diary/useOwnRemedies';
import { capitalised } from '../../../i18n/formats';
import { RemedyField } from '../controls/RemedyField';
import { TagChips } from '../controls/TagChips';
import { REMEDY_ICON } from '../entryLooks';

/** What belongs to no part of the day: a day without a stool, remedies and tags. */
export function WholeDayCard({ questions, form }: { questions: DayQuestions; form: DayForm }): ReactElement {
  const { t } = useTranslation();
  const { answers, onAnswer, isRemedyTooLong } = form;
  const { tags, noStool, remedies } = answers;
  const offered = (useOwnRemedies() ?? [])
    .filter(({ key }) => !questions.loggedRemedies.includes(key))
    .map(({ name }) => capitalised(name));

  return (
    <Card flush className="gap-2 px-4 pb-3 pt-4">
      <TagChips
        chosen={tags}
        without={questions.loggedTags.filter((tag) => tag !== 'medication')}
        onToggle={(tag) => onAnswer({ tags: toggledTag(tags, tag) })}
      >
        {!questions.knowsOfStools && !hasStools(answers) && (
          <Chip
            label={t('dayReview.noStool')}
            checked={noStool}
            onPress={() => onAnswer({ noStool: !noStool })}
          />
        )}
        {offered.map((name) => (
          <Chip
            key={name}
            icon={REMEDY_ICON}
            label={name}
            checked={remedies.includes(name)}
            onPress={() => onAnswer({ remedies: toggling(offered)(remedies, name) })}
          />
        ))}
      </TagChips>
      {tags.includes('medication') && (
        <RemedyField
          value={answers.typedRemedy}
          problem={
            isRemedyTooLong ? t('diary.problems.nameTooLong', { limit: MAX_REMEDY_NAME_LENGTH }) : undefined
          }
          onChange={(typedRemedy) => onAnswer({ typedRemedy })}
        />
      )}
    </Card>
  );
}
