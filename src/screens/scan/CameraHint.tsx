import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon, type IconName } from '../../components/Icon';
import { useAnnouncement } from '../../hooks/useAnnouncement';

/** One line of guidance at the top of the picture. With an icon it is news, and stands out. */
export function CameraHint({ text, icon }: { text: string; icon?: IconName }): ReactElement {
  useAnnouncement(icon && text);
  return (
    <View aria-live="polite" className="pointer-events-none absolute inset-x-3 top-4 items-center">
      <View
        className={`max-w-full flex-row items-center gap-2 rounded-entry px-4 py-2 ${icon ? 'bg-ink' : 'bg-page'}`}
      >
        {icon && <Icon name={icon} size={18} tone="onAction" />}
        <AppText
          variant={icon ? 'strong' : 'body'}
          tone={icon ? 'onAction' : 'ink'}
          maxFontSizeMultiplier={1.5}
          className={`shrink ${icon ? 'text-left' : 'text-center'}`}
        >
          {text}
        </AppText>
      </View>
    </View>
  );
}
