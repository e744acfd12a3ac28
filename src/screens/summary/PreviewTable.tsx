import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Section } from '../../components/Section';
import type { Row, Table } from '../../domain/summary/wordedSummary';

/** A phone is too narrow for the PDF's columns, so a row's cells stand under each other. */
function PreviewRow({ row, columns }: { row: Row; columns: Table['columns'] }): ReactElement {
  const [name, ...values] = row.cells;
  const labelled = values.map((value, index) => ({ value, column: columns?.[index + 1] }));
  const words = labelled.filter(({ column }) => column && !column.figures).map(({ value }) => value);
  const figures = labelled.flatMap(({ value, column }) =>
    column?.figures ? `${column.title}: ${value}`.replaceAll(' ', '\u00a0') : [],
  );

  return (
    <View accessible className="flex-row gap-3">
      <View className="flex-1 gap-0.5">
        <AppText variant={columns ? 'strong' : 'body'}>{name}</AppText>
        {row.detail ? (
          <AppText variant="caption" tone="hint">
            {row.detail}
          </AppText>
        ) : null}
        {words.length > 0 && (
          <AppText tone={row.emphasised ? 'symptom' : 'muted'}>{words.join(' · ')}</AppText>
        )}
        {figures.length > 0 && (
          <AppText variant="caption" tone="muted" tabular>
            {figures.join(' · ')}
          </AppText>
        )}
      </View>
      {!columns && (
        <AppText variant="strong" tabular className="max-w-[50%] text-right">
          {values.join(' ')}
        </AppText>
      )}
    </View>
  );
}

export function PreviewTable({ title, note, columns, rows }: Table): ReactElement {
  return (
    <Section title={title}>
      {note ? <AppText tone="muted">{note}</AppText> : null}
      {rows.length > 0 && (
        <Card>
          {rows.map((row, index) => (
            <PreviewRow key={index} row={row} columns={columns} />
          ))}
        </Card>
      )}
    </Section>
  );
}
