import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ColorName } from '../theme/tokens';
import { Icon, type IconName } from './Icon';

interface IconDiscProps {
  name: IconName;
  size?: number;
  tone?: ColorName;
}

export function IconDisc({ name, size = 40, tone }: IconDiscProps): ReactElement {
  return (
    <View className="items-center justify-center rounded-full bg-field" style={{ width: size, height: size }}>
      <Icon name={name} size={size / 2} tone={tone} />
    </View>
  );
}
