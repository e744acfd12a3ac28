import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import {
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBackKey } from '../hooks/useBackKey';
import { holdMessage, registerSheet } from '../stores/overlays';
import { colors, MAX_CONTENT_WIDTH, MOST_TEXT_SCALE, MOTION_MS, radii } from '../theme/tokens';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { SheetFocus } from './SheetFocus';

interface SheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

const SURFACE = {
  backgroundColor: colors.card,
  borderTopLeftRadius: radii.card,
  borderTopRightRadius: radii.card,
};

// The library's own parts carry English labels and slider roles. The close button does their job.
const Surface = ({ style }: { style?: BottomSheetBackdropProps['style'] }): ReactElement => (
  <View style={[style, SURFACE]} />
);

const Handle = (): ReactElement => (
  <View className="items-center pt-2">
    <View className="h-1 w-9 rounded-full bg-outline" />
  </View>
);

/** Until then, a tap beside the sheet is the second half of the double tap that opened it. */
const BACKDROP_CLOSES_AFTER_MS = 400;

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  const [closes, setCloses] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setCloses(true), BACKDROP_CLOSES_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <BottomSheetBackdrop
      {...props}
      pressBehavior={closes ? 'close' : 0}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      accessibilityHint={null}
    />
  );
}

/** Open for as long as it is rendered. It holds choices only: typing belongs on a screen, above the keyboard. */
export function Sheet({ title, onClose, children }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const sheet = useRef<BottomSheetModal>(null);
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();

  useBackKey(onClose);
  // Left to itself, the library keeps a sheet on the screen that is unmounted before it has started to rise.
  useLayoutEffect(() => {
    const modal = sheet.current;
    modal?.present();
    return () => modal?.dismiss();
  }, []);
  const close = useEffectEvent(onClose);
  useEffect(() => {
    Keyboard.dismiss();
    return registerSheet(() => close());
  }, []);
  useEffect(holdMessage, []);

  return (
    <BottomSheetModal
      ref={sheet}
      // This also fires once an unmounted sheet has sunk, when its owner may have opened the next.
      onDismiss={() => sheet.current && onClose()}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      topInset={insets.top + 24}
      animationConfigs={{ duration: MOTION_MS }}
      style={{ marginHorizontal: Math.max(0, (width - MAX_CONTENT_WIDTH) / 2) }}
      backgroundComponent={Surface}
      handleComponent={Handle}
      backdropComponent={Backdrop}
    >
      <BottomSheetScrollView>
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onClose}
          className="gap-3 px-5"
          style={{ paddingBottom: insets.bottom + 20 }}
        >
          <SheetFocus />
          <View className="-mb-2 flex-row items-center">
            <AppText
              role="heading"
              variant="title"
              maxFontSizeMultiplier={MOST_TEXT_SCALE}
              className="flex-1"
            >
              {title}
            </AppText>
            <IconButton icon="close" label={t('common.close')} onPress={onClose} className="-mr-3" />
          </View>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}
