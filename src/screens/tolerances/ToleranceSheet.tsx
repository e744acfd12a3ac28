import { Fragment, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ChoiceRow } from '../../components/ChoiceRow';
import { Sheet } from '../../components/Sheet';
import { VerdictBadge } from '../../components/VerdictBadge';
import type { Assessment, Scorer } from '../../domain/scoring/assessment';
import { levelsOf, type ToleranceLevel } from '../../domain/scoring/tolerances';
import { changeTo, withChange } from '../../domain/tolerances/changes';
import { levelOf, relatedSubjects, subjectId, type ToleranceSubject } from '../../domain/tolerances/subjects';
import { verdictHolders } from '../../domain/tolerances/verdictHolders';
import { useHasRoomForPictures } from '../../hooks/screenRoom';
import { useToleranceChoice } from '../../hooks/tolerances/useToleranceChoice';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useVoice } from '../../hooks/useVoice';
import { useTolerances } from '../../stores/tolerances';
import {
  wordHolders,
  wordLevelChoice,
  wordReach,
  wordSubjectTitle,
} from '../../wording/tolerances/wordTolerances';
import { TestBehindTolerance } from '../foodTests/TestBehindTolerance';
import { SubjectChoice } from './SubjectChoice';

const LEVELS_IN_ORDER = ['tolerates', 'limited', 'avoid', 'unknown'] as const;

interface ToleranceSheetProps {
  /** The group, food or family that it opens on. */
  subject: ToleranceSubject;
  /** What to switch between, if not the subject's family and groups. */
  subjects?: readonly ToleranceSubject[];
  /** With it, each level shows the verdict that it would give. */
  scorer?: Scorer;
  onClose: () => void;
}

export function ToleranceSheet({
  subject: opened,
  subjects = relatedSubjects(opened),
  scorer,
  onClose,
}: ToleranceSheetProps): ReactElement {
  const voice = useVoice();
  const { t } = voice;
  const [subject, setSubject] = useState(opened);
  const { chosen, levels } = useTolerances();
  const { choose, last } = useToleranceChoice();
  const name = wordSubjectTitle(subject, voice);
  const switches = subjects.length > 1;
  // On a short screen a level's verdict takes the place of its hint, so that all four stay in view.
  const showsHints = useHasRoomForPictures() || !scorer;

  const outcomeOf = (level: ToleranceLevel): Assessment | undefined => {
    const { tolerances, foodTolerances } = withChange(chosen, changeTo(subject, level, 0));
    return scorer?.(levelsOf(tolerances, foodTolerances));
  };
  const now = scorer?.(levels);
  const stayed = now && last && scorer?.(last.levelsBefore).verdict === now.verdict;
  const holders =
    stayed && subjectId(last.subject) === subjectId(subject) ? verdictHolders(now, subject) : [];
  const held = holders.length > 0 ? wordHolders(holders, voice) : undefined;
  useAnnouncement(held);

  return (
    <Sheet title={switches ? t('scan.result.adjust') : name} onClose={onClose}>
      {switches && (
        <SubjectChoice subjects={subjects} chosen={subject} onChoose={setSubject} className="-mb-1" />
      )}
      <AppText tone="muted">{wordReach(subject, voice)}</AppText>
      <View role="radiogroup" aria-label={name} className="gap-1.5">
        {LEVELS_IN_ORDER.map((level) => {
          const outcome = outcomeOf(level);
          const { title, detail } = wordLevelChoice(subject, level, voice);
          const checked = levelOf(subject, levels) === level;
          return (
            <Fragment key={level}>
              <ChoiceRow
                title={title}
                detail={showsHints ? detail : undefined}
                spokenExtra={
                  outcome && t('tolerances.wouldGive', { verdict: t(`common.verdicts.${outcome.verdict}`) })
                }
                checked={checked}
                onPress={() => choose(subject, level)}
                extra={outcome && <VerdictBadge verdict={outcome.verdict} uncertain={outcome.tag} />}
              />
              {checked && held && (
                <AppText aria-live="polite" className="px-4 pb-1">
                  {held}
                </AppText>
              )}
            </Fragment>
          );
        })}
      </View>
      {/* Someone with a product in their hand is in a shop, not planning a week. */}
      <TestBehindTolerance subject={subject} offersTest={!scorer} onLeave={onClose} />
      <View className="flex-row gap-2">
        <Button
          variant="tonal"
          label={t('common.undo')}
          disabled={!last}
          onPress={() => last?.undo()}
          className="shrink grow"
        />
        <Button label={t('common.done')} onPress={onClose} className="grow" />
      </View>
    </Sheet>
  );
}
