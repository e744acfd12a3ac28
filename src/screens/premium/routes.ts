import { PaywallScreen } from './PaywallScreen';
import { AccountScreen } from './AccountScreen';
import { BreathingScreen } from './BreathingScreen';

export const premiumRoutes = { Paywall: PaywallScreen, Account: AccountScreen, Breathing: BreathingScreen };
