import { useState, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Screen } from '../../components/Screen';

/** Under this height, in points of ordinary text, fixed controls would leave no room for the shutter. */
const FIXED_CONTROLS_FROM = 600;
/** The picture's share of a shorter screen. With the title and the tabs, that leaves the next control in sight. */
const PICTURE_SHARE = 0.52;

/** A keyboard shrinks a browser's window, and changing the layout then would take the field away. */
function useHeightWithoutKeyboard(): number {
  const { width, height } = useWindowDimensions();
  const [tallest, setTallest] = useState({ width, height });
  if (width !== tallest.width || height > tallest.height) setTallest({ width, height });
  return tallest.height;
}

interface CameraScreenProps {
  title: string;
  actions?: ReactNode;
  controls?: ReactNode;
  /** The viewfinder. */
  children: ReactNode;
}

/** The camera above its controls. On a short screen, or with large text, they scroll and the camera keeps its size. */
export function CameraScreen({ controls, children, ...screen }: CameraScreenProps): ReactElement {
  const height = useHeightWithoutKeyboard();
  const { fontScale } = useWindowDimensions();
  if (height / fontScale >= FIXED_CONTROLS_FROM) {
    return (
      <Screen {...screen} scroll={false} footer={controls}>
        {children}
      </Screen>
    );
  }
  return (
    <Screen {...screen}>
      <View className="grow" style={{ minHeight: height * PICTURE_SHARE }}>
        {children}
      </View>
      {controls}
    </Screen>
  );
}
