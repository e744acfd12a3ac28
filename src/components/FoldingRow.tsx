import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Tappable } from './Tappable';

interface FoldingRowProps {
  title: string;
  detail?: string;
  /** A few words of what is inside, while the row is closed. */
  preview?: string;
  /** A figure at the right. */
  value?: string;
  /** For a screen reader, where the row's own words are too terse. */
  spoken?: string;
  onToggle?: () => void;
  children: ReactNode;
}

/** A row of a `RowGroup` that opens in place. */
export function FoldingRow({
  title,
  detail,
  preview,
  value,
  spoken,
  onToggle,
  children,
}: FoldingRowProps): ReactElement {
  const [isOpen, setOpen] = useState(false);
  const toggle = (): void => {
    onToggle?.();
    setOpen(!isOpen);
  };
  return (
    <View>
      <Tappable
        label={spoken ?? [title, detail, value].filter(Boolean).join(', ')}
        aria-expanded={isOpen}
        onPress={toggle}
        className="flex-row items-center gap-2 py-4 pl-5 pr-3"
      >
        <View className="min-w-0 flex-1 gap-0.5">
          <AppText variant="strong">{title}</AppText>
          {detail ? <AppText tone="muted">{detail}</AppText> : null}
          {preview && !isOpen ? <AppText tone="muted">{preview}</AppText> : null}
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
