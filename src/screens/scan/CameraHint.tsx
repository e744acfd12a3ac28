import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon, type IconName } from '../../components/Icon';
import { useAnnouncement } from '../../hooks/useAnnouncement';

interface Hint {
  text: string;
  detail?: string;
  /** With an icon it is news, and stands out. */
  icon?: IconName;
}

/** Most cameras that have read nothing by then are too close to focus. */
export const TIP_AFTER_MS = 6000;

const LARGEST_TEXT = 1.5;

/** Guidance at the top of the picture. */
export function CameraHint({ text, detail, icon }: Hint): ReactElement {
  useAnnouncement(icon && [text, detail].filter(Boolean).join('. '));
  const tone = icon ? 'onAction' : 'ink';
  const align = icon ? 'text-left' : 'text-center';
  return (
    <View aria-live="polite" className="pointer-events-none absolute inset-x-3 top-3 items-center">
      <View
        className={`max-w-full flex-row items-center gap-3 rounded-entry px-4 py-2 ${icon ? 'bg-ink' : 'bg-page'}`}
      >
        {icon && <Icon name={icon} size={18} tone={tone} />}
        <View className="shrink">
          <AppText
            variant={icon ? 'strong' : 'body'}
            tone={tone}
            maxFontSizeMultiplier={LARGEST_TEXT}
            className={align}
          >
            {text}
          </AppText>
          {detail ? (
            <AppText tone={tone} maxFontSizeMultiplier={LARGEST_TEXT} className={align}>
              {detail}
            </AppText>
          ) : null}
        </View>
      </View>
    </View>
  );
}
