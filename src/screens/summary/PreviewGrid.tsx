import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Section } from '../../components/Section';
import type { Table } from '../../domain/summary/wordedSummary';

const NAME = 'min-w-0 flex-[3]';
const FIGURE = 'min-w-0 flex-1 basis-6 text-right';

/** A table of figures that are read across, so it keeps its columns on a phone. */
export function PreviewGrid({ title, note, columns = [], rows }: Table): ReactElement {
  const spoken = (cells: readonly string[]): string =>
    cells.map((cell, index) => (index === 0 ? cell : `${columns[index]?.title}: ${cell}`)).join(', ');
  return (
    <Section title={title}>
      {note ? <AppText tone="muted">{note}</AppText> : null}
      <Card>
        <View aria-hidden className="flex-row items-end gap-1">
          {columns.map((column, index) => (
            <AppText key={index} variant="caption" tone="hint" className={index === 0 ? NAME : FIGURE}>
              {column.title}
            </AppText>
          ))}
        </View>
        {rows.map(({ cells, emphasised }) => (
          <View key={cells[0]} accessible role="group" aria-label={spoken(cells)} className="flex-row gap-1">
            {cells.map((cell, index) => (
              <AppText key={index} variant={emphasised ? 'strong' : 'body'} tabular className={index === 0 ? NAME : FIGURE}>
                {cell}
              </AppText>
            ))}
          </View>
        ))}
      </Card>
    </Section>
  );
}
