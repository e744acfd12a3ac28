import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { EntryScreen } from '../screens/diary/EntryScreen';
import { DayReviewScreen } from '../screens/diary/review/DayReviewScreen';
import { FoodTestsScreen } from '../screens/foodTests/FoodTestsScreen';
import { FoodTestResultScreen } from '../screens/foodTests/result/FoodTestResultScreen';
import { StartFoodTestScreen } from '../screens/foodTests/StartFoodTestScreen';
import { AllPatternsScreen } from '../screens/insights/AllPatternsScreen';
import { EvidenceScreen } from '../screens/insights/evidence/EvidenceScreen';
import { ExampleInsightsScreen } from '../screens/insights/ExampleInsightsScreen';
import { OnboardingScreen } from '../screens/onboarding/OnboardingScreen';
import { OwnDietScreen } from '../screens/plan/OwnDietScreen';
import { PlanScreen } from '../screens/plan/PlanScreen';
import { StartPlanScreen } from '../screens/plan/StartPlanScreen';
import { AccountScreen } from '../screens/premium/AccountScreen';
import { BreathingScreen } from '../screens/premium/BreathingScreen';
import { PaywallScreen } from '../screens/premium/PaywallScreen';
import { DeleteDataScreen } from '../screens/profile/DeleteDataScreen';
import { MedicalScreen } from '../screens/profile/MedicalScreen';
import { PrivacyScreen } from '../screens/profile/PrivacyScreen';
import { RestoreScreen } from '../screens/profile/RestoreScreen';
import { RemindersScreen } from '../screens/reminders/RemindersScreen';
import { FoodResultScreen } from '../screens/scan/food/FoodResultScreen';
import { FoodsThatFitScreen } from '../screens/scan/food/FoodsThatFitScreen';
import { ScanHistoryScreen } from '../screens/scan/history/ScanHistoryScreen';
import { ListEditorScreen } from '../screens/scan/ListEditorScreen';
import { ListPhotoScreen } from '../screens/scan/ListPhotoScreen';
import { ScanResultScreen } from '../screens/scan/result/ScanResultScreen';
import { CrashBoundary } from '../screens/startup/CrashBoundary';
import { SummaryScreen } from '../screens/summary/SummaryScreen';
import { TolerancesScreen } from '../screens/tolerances/TolerancesScreen';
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
        FoodResult: FoodResultScreen,
        FoodsThatFit: FoodsThatFitScreen,
        ScanHistory: ScanHistoryScreen,
        ListEditor: ListEditorScreen,
        ListPhoto: ListPhotoScreen,
        Entry: EntryScreen,
        DayReview: DayReviewScreen,
        AllPatterns: AllPatternsScreen,
        Evidence: EvidenceScreen,
        ExampleInsights: ExampleInsightsScreen,
        FoodTests: FoodTestsScreen,
        StartFoodTest: StartFoodTestScreen,
        FoodTestResult: FoodTestResultScreen,
        StartPlan: StartPlanScreen,
        Plan: PlanScreen,
        OwnDiet: OwnDietScreen,
        Summary: SummaryScreen,
        Tolerances: TolerancesScreen,
        Reminders: RemindersScreen,
        Paywall: PaywallScreen,
        Account: AccountScreen,
        Breathing: BreathingScreen,
        Restore: RestoreScreen,
        DeleteData: DeleteDataScreen,
        Medical: MedicalScreen,
        Privacy: PrivacyScreen,
      },
    },
  },
});

type RootStackType = typeof RootStack;

declare module '@react-navigation/core' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type
  interface RootNavigator extends RootStackType {}
}
