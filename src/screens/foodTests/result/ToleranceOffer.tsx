import { useState, type ReactElement } from 'react';
import { offerUndo } from '../../../actions/feedback';
import { setTolerance } from '../../../actions/tolerances/setTolerance';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { subjectsOffered } from '../../../domain/foodTests/offer';
import type { ToleranceLevel, ToleranceLevels } from '../../../domain/scoring/tolerances';
import { levelOf, subjectId, type ToleranceSubject } from '../../../domain/tolerances/subjects';
import { useVoice } from '../../../hooks/useVoice';
import { useTolerances } from '../../../stores/tolerances';
import { wordSubject } from '../../../wording/tolerances/wordTolerances';
import { SubjectChoice } from '../../tolerances/SubjectChoice';
import { ChangedProducts } from './ChangedProducts';

export function ToleranceOffer({ foodId, level }: { foodId: string; level: ToleranceLevel }): ReactElement {
  const voice = useVoice();
  const { t } = voice;
  const levels = useTolerances((state) => state.levels);
  const [picked, setPicked] = useState<string | null>(null);
  const [levelsBefore, setLevelsBefore] = useState<ToleranceLevels | null>(null);
  const subjects = subjectsOffered(foodId, levels);
  const subject = subjects.find((each) => subjectId(each) === picked) ?? subjects[0]!;
  const isSet = levelOf(subject, levels) === level;
  const words = { level: t(`tolerances.levels.${level}`), subject: wordSubject(subject, voice) };

  const accept = async (accepted: ToleranceSubject): Promise<void> => {
    const undo = await setTolerance(accepted, level);
    setLevelsBefore(levels);
    offerUndo(t('foodTests.offer.accepted'), undo);
  };

  return (
    <Card>
      <AppText aria-live="polite">
        {t(isSet ? 'foodTests.offer.isSet' : 'foodTests.offer.fits', words)}
      </AppText>
      {!isSet && subjects.length > 1 && (
        <SubjectChoice
          subjects={subjects}
          chosen={subject}
          onChoose={(each) => setPicked(subjectId(each))}
          className="-my-1"
        />
      )}
      {!isSet && <Button label={t('foodTests.offer.accept', words)} onPress={() => accept(subject)} />}
      {isSet && levelsBefore && <ChangedProducts before={levelsBefore} after={levels} />}
    </Card>
  );
}
