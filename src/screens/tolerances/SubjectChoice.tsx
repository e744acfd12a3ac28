import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Chip } from '../../components/Chip';
import { subjectId, type ToleranceSubject } from '../../domain/tolerances/subjects';
import { useVoice } from '../../hooks/useVoice';
import { wordSubjectTitle } from '../../wording/tolerances/wordTolerances';

interface SubjectChoiceProps {
  subjects: readonly ToleranceSubject[];
  chosen: ToleranceSubject;
  onChoose: (subject: ToleranceSubject) => void;
  className: string;
}

/** Which group or food a tolerance is for. */
export function SubjectChoice({ subjects, chosen, onChoose, className }: SubjectChoiceProps): ReactElement {
  const voice = useVoice();
  return (
    <View
      role="radiogroup"
      aria-label={voice.t('tolerances.subject')}
      className={`flex-row flex-wrap gap-x-2 ${className}`}
    >
      {subjects.map((each) => (
        <Chip
          key={subjectId(each)}
          role="radio"
          label={wordSubjectTitle(each, voice)}
          checked={subjectId(each) === subjectId(chosen)}
          onPress={() => onChoose(each)}
        />
      ))}
    </View>
  );
}
