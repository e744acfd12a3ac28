import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useHasRail } from '../hooks/screenRoom';
import { useFieldInView } from '../hooks/useFieldInView';
import { TAB_BAR_HEIGHT } from '../theme/tokens';
import { PageFooter } from './PageFooter';

const COLUMN = 'w-full max-w-content self-center px-5';

export interface PageProps {
  header?: ReactNode;
  /** The main actions, which stay in reach above the keyboard. */
  footer?: ReactNode;
  /** False when the content scrolls or fills the page by itself, as a list or the camera does. */
  scroll?: boolean;
  children: ReactNode;
}

/** A column of capped width, clear of the system bars and the keyboard. */
export function Page({ header, footer, scroll = true, children }: PageProps): ReactElement {
  const insets = useSafeAreaInsets();
  const inTabs = useContext(BottomTabBarHeightContext) !== undefined;
  const aboveTabBar = !useHasRail() && inTabs;
  const fieldInView = useFieldInView();

  return (
    <View
      className="flex-1 bg-page"
      style={{
        paddingTop: insets.top,
        paddingLeft: insets.left,
        paddingRight: insets.right,
        paddingBottom: aboveTabBar ? 0 : insets.bottom,
      }}
    >
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        {header ? <View className={COLUMN}>{header}</View> : null}
        {scroll ? (
          <ScrollView
            {...fieldInView}
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerClassName={`${COLUMN} grow gap-3 pb-6`}
          >
            {children}
          </ScrollView>
        ) : (
          <View className={`${COLUMN} flex-1 gap-3`}>{children}</View>
        )}
        {footer ? (
          <PageFooter raisedBy={aboveTabBar ? TAB_BAR_HEIGHT : 0} className={`${COLUMN} gap-2 py-3`}>
            {footer}
          </PageFooter>
        ) : null}
      </KeyboardAvoidingView>
    </View>
  );
}
