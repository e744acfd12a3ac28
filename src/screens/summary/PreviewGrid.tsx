import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Section } from '../../components/Section';
import type { Table } from '../../domain/summary/wordedSummary';

const NAME = 'min-w-0 flex-1';

/** A table of figures that are read across, so it keeps its columns on a phone. */
export function PreviewGrid({ title, note, columns = [], rows }: Table): ReactElement {
  const figure = `text-right ${columns.length > 3 ? 'w-[17%]' : 'w-[23%]'}`;
  const spoken = (cells: readonly string[], detail: string = ''): string =>
    cells
      .map((cell, index) => (index === 0 ? `${cell} ${detail}`.trim() : `${columns[index]?.title}: ${cell}`))
      .join(', ');
  return (
    <Section title={title}>
      {note ? <AppText tone="muted">{note}</AppText> : null}
      <Card>
        <View aria-hidden className="flex-row items-end gap-1">
          {columns.map((column, index) => (
            <AppText key={index} variant="caption" tone="hint" className={index === 0 ? NAME : figure}>
              {column.title.replace(' – ', '–\n')}
            </AppText>
          ))}
        </View>
        {rows.map(({ cells, detail, emphasised }) => (
          <View
            key={cells[0]}
            accessible
            role="group"
            aria-label={spoken(cells, detail)}
            className="flex-row gap-1"
          >
            <View className={`${NAME} flex-row flex-wrap items-baseline gap-x-1.5`}>
              <AppText variant={emphasised ? 'strong' : 'body'} className="shrink">
                {cells[0]}
              </AppText>
              {detail ? (
                <AppText variant="caption" tone="hint">
                  {detail}
                </AppText>
              ) : null}
            </View>
            {cells.slice(1).map((cell, index) => (
              <AppText key={index} variant={emphasised ? 'strong' : 'body'} tabular className={figure}>
                {cell}
              </AppText>
            ))}
          </View>
        ))}
      </Card>
    </Section>
  );
}
