import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { usePrompt } from '../../../hooks/diary/usePrompt';
import { useStanding } from '../../../hooks/foodTests/foodTests';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { saveSettings } from '../../../stores/settings';
import { TestCard } from '../../foodTests/card/TestCard';
import { PlanLine } from '../../plan/PlanLine';
import { FollowUpCard } from './FollowUpCard';
import { PromptCard } from './PromptCard';

function Question(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const prompt = usePrompt();
  const standing = useStanding();
  if (standing) return <TestCard standing={standing} />;
  if (!prompt || standing === undefined) return null;

  const { day } = prompt;
  if (prompt.kind === 'followUp') {
    return <FollowUpCard followUp={prompt} onDismiss={() => saveSettings({ followUpDismissedDay: day })} />;
  }
  return (
    <PromptCard
      title={t('dayReview.title')}
      text={t('dayReview.prompt')}
      onDismiss={() => saveSettings({ reviewDismissedDay: day })}
    >
      <Button
        variant="tonal"
        label={t('dayReview.open')}
        onPress={() => navigation.navigate('DayReview', { day })}
      />
    </PromptCard>
  );
}

/** What stands above today's entries: the line of a plan, and never more than one question. */
export function DiaryPrompt(): ReactElement {
  return (
    <>
      <PlanLine />
      <Question />
    </>
  );
}
