import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import type { IconName } from '../../components/Icon';
import { IconDisc } from '../../components/IconDisc';
import type { ColorName } from '../../theme/tokens';

interface FactProps {
  icon: IconName;
  tone?: ColorName;
  title: string;
  text: string;
}

/** A row that is only read: a finding and what it means. */
export function Fact({ icon, tone, title, text }: FactProps): ReactElement {
  return (
    <View accessible className="flex-row gap-3 px-4 py-3">
      <IconDisc name={icon} tone={tone} />
      <View className="flex-1 gap-0.5">
        <AppText variant="strong">{title}</AppText>
        <AppText tone="muted">{text}</AppText>
      </View>
    </View>
  );
}
