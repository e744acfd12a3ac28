import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface FieldFaceProps {
  text: string;
  icon: IconName;
  isPlaceholder?: boolean;
}

/** The look of a field whose value is chosen, not typed. */
export function FieldFace({ text, icon, isPlaceholder }: FieldFaceProps): ReactElement {
  return (
    <View className="min-h-touch grow flex-row items-center gap-1 rounded-field border border-divider bg-field py-2 pl-4 pr-3">
      <AppText variant="lead" tone={isPlaceholder ? 'hint' : 'ink'} className="flex-1">
        {text}
      </AppText>
      <Icon name={icon} />
    </View>
  );
}
