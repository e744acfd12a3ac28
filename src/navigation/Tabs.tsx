import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { NavigatorScreenParams, StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useReminderTaps } from '../hooks/reminders/reminders';
import { useHasRail } from '../hooks/screenRoom';
import { DiaryScreen } from '../screens/diary/DiaryScreen';
import { InsightsScreen } from '../screens/insights/InsightsScreen';
import { ProfileScreen } from '../screens/profile/ProfileScreen';
import { ScanScreen } from '../screens/scan/ScanScreen';
import { CrashBoundary } from '../screens/startup/CrashBoundary';
import { TabBar } from './TabBar';

type TabRoutes = Record<'Scan' | 'Diary' | 'Insights' | 'Profile', undefined>;

const Tab = createBottomTabNavigator<TabRoutes>();

export function Tabs(_: StaticScreenProps<NavigatorScreenParams<TabRoutes> | undefined>): ReactElement {
  const hasRail = useHasRail();
  useReminderTaps();
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false, tabBarPosition: hasRail ? 'left' : 'bottom' }}
      screenLayout={({ children }) => <CrashBoundary>{children}</CrashBoundary>}
      tabBar={(props) => <TabBar {...props} rail={hasRail} />}
    >
      <Tab.Screen name="Scan" component={ScanScreen} />
      <Tab.Screen name="Diary" component={DiaryScreen} />
      <Tab.Screen name="Insights" component={InsightsScreen} />
      <Tab.Screen name="Profile" component={ProfileScreen} />
    </Tab.Navigator>
  );
}
