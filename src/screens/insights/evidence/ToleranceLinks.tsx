import { useState, type ReactElement } from 'react';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { Section } from '../../../components/Section';
import { toleranceLinks } from '../../../domain/insights/toleranceLinks';
import type { Pattern } from '../../../domain/patterns/findings';
import { levelOf, subjectId, type ToleranceSubject } from '../../../domain/tolerances/subjects';
import { useVoice } from '../../../hooks/useVoice';
import { useTolerances } from '../../../stores/tolerances';
import { wordLevelChoice, wordSubjectTitle } from '../../../wording/tolerances/wordTolerances';
import { ToleranceSheet } from '../../tolerances/ToleranceSheet';

export function ToleranceLinks({ pattern }: { pattern: Pattern }): ReactElement | null {
  const voice = useVoice();
  const levels = useTolerances((state) => state.levels);
  const [opened, setOpened] = useState<ToleranceSubject | null>(null);
  const subjects = toleranceLinks(pattern);
  if (subjects.length === 0) return null;

  return (
    <Section title={voice.t('insights.evidence.tolerances')}>
      <RowGroup>
        {subjects.map((subject) => {
          const level = levelOf(subject, levels);
          return (
            <ListRow
              key={subjectId(subject)}
              title={wordSubjectTitle(subject, voice)}
              value={level ? wordLevelChoice(subject, level, voice).title : undefined}
              onPress={() => setOpened(subject)}
            />
          );
        })}
      </RowGroup>
      {opened && <ToleranceSheet subject={opened} onClose={() => setOpened(null)} />}
    </Section>
  );
}
