import type { ReactElement } from 'react';
import { AppText } from '../../../components/AppText';
import { Icon, type IconName } from '../../../components/Icon';
import { Tappable } from '../../../components/Tappable';

interface FieldButtonProps {
  label: string;
  text: string;
  icon: IconName;
  isPlaceholder?: boolean;
  onPress: () => void;
}

/** Looks like a field, and opens the place where its value is chosen. */
export function FieldButton({ label, text, icon, isPlaceholder, onPress }: FieldButtonProps): ReactElement {
  return (
    <Tappable
      label={`${label}: ${text}`}
      onPress={onPress}
      className="flex-row items-center gap-2 rounded-field border border-hairline bg-field px-4 py-2"
    >
      <AppText variant="lead" tone={isPlaceholder ? 'hint' : 'ink'} tabular className="shrink grow">
        {text}
      </AppText>
      <Icon name={icon} />
    </Tappable>
  );
}
