import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { IconButton } from '../../../components/IconButton';

interface PromptCardProps {
  title: string;
  text: string;
  onDismiss: () => Promise<void>;
  /** For a question that does not come back tomorrow. */
  dismissLabel?: string;
  children: ReactNode;
}

/** A question above the day's entries, which can be waved away. */
export function PromptCard({
  title,
  text,
  onDismiss,
  dismissLabel,
  children,
}: PromptCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="mb-2 gap-2 rounded-entry border border-outline/40 p-3">
      <View className="flex-row items-start">
        <View className="flex-1 gap-0.5 pl-1 pt-1">
          <AppText variant="strong">{title}</AppText>
          <AppText tone="muted">{text}</AppText>
        </View>
        <IconButton
          icon="close"
          label={dismissLabel ?? t('diary.dismissPrompt')}
          onPress={onDismiss}
          className="-mr-3 -mt-2"
        />
      </View>
      {children}
    </View>
  );
}
