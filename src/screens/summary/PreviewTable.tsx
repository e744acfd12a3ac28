import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import type { Row, Table } from '../../domain/summary/wordedSummary';

/** A phone is too narrow for the PDF's columns, so the last figure stands at the right, and the rest underneath. */
function PreviewRow({ row, columns }: { row: Row; columns: NonNullable<Table['columns']> }): ReactElement {
  const [name, ...cells] = row.cells.map((value, index) => ({ value, ...columns[index] }));
  const words = cells.filter(({ figures }) => !figures).map(({ value }) => value);
  const figures = cells.filter((cell) => cell.figures);
  const last = figures.pop();

  return (
    <View accessible className="gap-0.5 px-5 py-3">
      <View className="flex-row items-baseline gap-1">
        <AppText variant="strong" className="min-w-0 flex-1 pr-2">
          {name?.value}
        </AppText>
        {last && (
          <>
            <AppText variant="caption" tone="hint">
              {last.title?.toLowerCase()}
            </AppText>
            <AppText variant="strong" tabular>
              {last.value}
            </AppText>
          </>
        )}
      </View>
      <AppText tone={row.emphasised ? 'symptom' : 'muted'}>{words.join(' · ')}</AppText>
      {row.detail ? (
        <AppText variant="caption" tone="muted">
          {row.detail}
        </AppText>
      ) : null}
      {figures.length > 0 && (
        <AppText variant="caption" tone="hint">
          {figures.map(({ title, value }) => `${title}: ${value}`.replaceAll(' ', '\u00a0')).join(' · ')}
        </AppText>
      )}
    </View>
  );
}

function NamedValue({ row: { cells, detail } }: { row: Row }): ReactElement {
  const [name, value] = cells;
  return (
    <View accessible className="flex-row gap-3">
      <View className="flex-1 gap-0.5">
        <AppText>{name}</AppText>
        {detail ? (
          <AppText variant="caption" tone="hint">
            {detail}
          </AppText>
        ) : null}
      </View>
      <AppText variant="strong" tabular className="max-w-[50%] text-right">
        {value}
      </AppText>
    </View>
  );
}

export function PreviewTable({ title, note, columns, rows }: Table): ReactElement {
  const Frame = columns ? RowGroup : Card;
  return (
    <Section title={title}>
      {note ? <AppText tone="muted">{note}</AppText> : null}
      {rows.length > 0 && (
        <Frame>
          {rows.map((row, index) =>
            columns ? (
              <PreviewRow key={index} row={row} columns={columns} />
            ) : (
              <NamedValue key={index} row={row} />
            ),
          )}
        </Frame>
      )}
    </Section>
  );
}
