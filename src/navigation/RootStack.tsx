import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { diaryRoutes } from '../screens/diary/routes';
import { insightsRoutes } from '../screens/insights/routes';
import { OnboardingScreen } from '../screens/onboarding/OnboardingScreen';
import { premiumRoutes } from '../screens/premium/routes';
import { productRoutes } from '../screens/products/routes';
import { RestoreScreen } from '../screens/profile/RestoreScreen';
import { profileRoutes } from '../screens/profile/routes';
import { ScanResultScreen } from '../screens/result/ScanResultScreen';
import { scanRoutes } from '../screens/scan/routes';
import { CrashBoundary } from '../screens/startup/CrashBoundary';
import { summaryRoutes } from '../screens/summary/routes';
import { useSettings } from '../stores/settings';
import { StackLayout } from './StackLayout';
import { Tabs } from './Tabs';

const useIsOnboarded = (): boolean => useSettings((settings) => settings.onboardedAt !== null);
const useIsNew = (): boolean => !useIsOnboarded();

export const RootStack = createNativeStackNavigator({
  // From iOS 26 a swipe anywhere goes back, which would take a slider's drag for its own.
  screenOptions: { headerShown: false, fullScreenGestureEnabled: false },
  layout: ({ children }) => <StackLayout>{children}</StackLayout>,
  screenLayout: ({ children, navigation }) => (
    <CrashBoundary onLeave={() => navigation.canGoBack() && navigation.goBack()}>{children}</CrashBoundary>
  ),
  groups: {
    New: { if: useIsNew, screens: { Onboarding: OnboardingScreen, FirstRestore: RestoreScreen } },
    Onboarded: {
      if: useIsOnboarded,
      screens: {
        Tabs,
        ScanResult: ScanResultScreen,
        ...scanRoutes,
        ...productRoutes,
        ...diaryRoutes,
        ...insightsRoutes,
        ...summaryRoutes,
        ...premiumRoutes,
        ...profileRoutes,
      },
    },
  },
});

type RootStackType = typeof RootStack;

declare module '@react-navigation/core' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type
  interface RootNavigator extends RootStackType {}
}
