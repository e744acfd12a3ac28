import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useHasLargeText } from '../hooks/screenRoom';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Tappable } from './Tappable';

interface FoldingRowProps {
  title: string;
  /** Small print under the title. It keeps to one line while the row is closed. */
  detail?: string;
  /** A figure at the right. */
  value?: string;
  /** For a screen reader, where the row's own words are too terse. */
  spoken?: string;
  children: ReactNode;
}

/** A row of a `RowGroup` that opens in place. */
export function FoldingRow({ title, detail, value, spoken, children }: FoldingRowProps): ReactElement {
  const [isOpen, setOpen] = useState(false);
  const hasLargeText = useHasLargeText();
  return (
    <View>
      <Tappable
        label={spoken ?? [title, detail, value].filter(Boolean).join(', ')}
        aria-expanded={isOpen}
        onPress={() => setOpen(!isOpen)}
        className="flex-row items-center gap-2 py-4 pl-5 pr-3"
      >
        <View className="min-w-0 flex-1 gap-0.5">
          <AppText variant="strong">{title}</AppText>
          {detail ? (
            <AppText tone="muted" numberOfLines={isOpen || hasLargeText ? undefined : 1}>
              {detail}
            </AppText>
          ) : null}
        </View>
        {value ? (
          <AppText tone="muted" tabular>
            {value}
          </AppText>
        ) : null}
        <Icon name={isOpen ? 'expand-less' : 'expand-more'} />
      </Tappable>
      {isOpen && children}
    </View>
  );
}
