import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Section } from '../../../components/Section';

interface FigureListProps {
  title: string;
  rows: readonly { name: string; figure: string }[];
}

/** Names with a figure each. Without rows there is no section. */
export function FigureList({ title, rows }: FigureListProps): ReactElement | null {
  if (rows.length === 0) return null;
  return (
    <Section title={title}>
      <Card>
        {rows.map(({ name, figure }) => (
          <View key={name} accessible className="flex-row flex-wrap justify-between gap-x-2">
            <AppText numberOfLines={2} className="min-w-[40%] flex-1">
              {name}
            </AppText>
            <AppText tone="muted" tabular>
              {figure}
            </AppText>
          </View>
        ))}
      </Card>
    </Section>
  );
}
