import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon, type IconName } from '../../../components/Icon';
import { Tappable, type TappableProps } from '../../../components/Tappable';

interface QuickRowProps extends Pick<TappableProps, 'onPress'> {
  icon: IconName;
  title: string;
  /** For a screen reader, if not the title. */
  label?: string;
  aside?: string;
  /** Opens a screen. Any other row logs at once. */
  opens?: boolean;
}

export function QuickRow({ icon, title, label = title, aside, opens, onPress }: QuickRowProps): ReactElement {
  return (
    <Tappable className="flex-row items-center gap-3 px-4 py-2" label={label} onPress={onPress}>
      <Icon name={icon} />
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
        <AppText variant="strong" numberOfLines={2} className="shrink">
          {title}
        </AppText>
        {aside ? (
          <AppText variant="caption" tone="muted" tabular>
            {aside}
          </AppText>
        ) : null}
      </View>
      <Icon name={opens ? 'chevron-right' : 'add'} />
    </Tappable>
  );
}
