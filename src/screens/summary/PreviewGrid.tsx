import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Section } from '../../components/Section';
import type { Table } from '../../domain/summary/wordedSummary';

/** What a name and each of its figures need on one line, with the margins, in points of ordinary text. */
const WIDTHS = { name: 190, figure: 58 };
const GAP = 4;

/** A table of figures that are read across, so it keeps its columns on a phone. */
export function PreviewGrid({ title, note, columns = [], rows }: Table): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const needed = WIDTHS.name + (columns.length - 1) * WIDTHS.figure;
  const isStacked = width / fontScale < needed;
  const name = isStacked ? 'basis-full' : 'basis-0';
  const figure = isStacked ? { flex: 1 } : { width: (WIDTHS.figure - GAP) * fontScale };
  const spoken = (cells: readonly string[], detail: string = ''): string =>
    cells
      .map((cell, index) => (index === 0 ? `${cell} ${detail}`.trim() : `${columns[index]?.title}: ${cell}`))
      .join(', ');
  return (
    <Section title={title}>
      {note ? <AppText tone="muted">{note}</AppText> : null}
      <Card>
        <View aria-hidden className="flex-row flex-wrap items-end gap-x-1">
          {columns.map((column, index) => (
            <AppText
              key={index}
              variant="caption"
              tone="hint"
              className={index === 0 ? `min-w-0 grow ${name}` : 'text-right'}
              style={index > 0 && figure}
            >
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
            className="flex-row flex-wrap gap-x-1"
          >
            <View className={`min-w-0 grow ${name} flex-row flex-wrap items-baseline gap-x-1.5`}>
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
              <AppText
                key={index}
                variant={emphasised ? 'strong' : 'body'}
                tabular
                className="text-right"
                style={figure}
              >
                {cell}
              </AppText>
            ))}
          </View>
        ))}
      </Card>
    </Section>
  );
}
