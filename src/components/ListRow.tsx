import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useHasLargeText } from '../hooks/screenRoom';
import type { Action } from '../hooks/useGuardedAction';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconDisc } from './IconDisc';
import { Tag } from './Tag';
import { Tappable } from './Tappable';

interface ListRowProps {
  icon?: IconName;
  title: string;
  /** A word or two beside the title. */
  value?: string;
  /** The present state, or what the row does. */
  detail?: string;
  onPress: Action;
}

export function ListRow({ icon, title, value, detail, onPress }: ListRowProps): ReactElement {
  const hasLargeText = useHasLargeText();
  return (
    <Tappable
      label={[title, value, detail].filter(Boolean).join('. ')}
      onPress={onPress}
      className="flex-row items-center gap-3 px-4 py-3"
    >
      {icon && !hasLargeText && <IconDisc name={icon} />}
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <AppText variant="strong" className="shrink">
            {title}
          </AppText>
          {value ? <Tag label={value} /> : null}
        </View>
        {detail ? <AppText tone="muted">{detail}</AppText> : null}
      </View>
      <Icon name="chevron-right" />
    </Tappable>
  );
}
