import {
  createNavigationContainerRef,
  createStaticNavigation,
  DarkTheme,
  type Theme,
} from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Dialog } from '../components/Dialog';
import { Snackbar } from '../components/Snackbar';
import { colors } from '../theme/tokens';
import { RootStack } from './RootStack';

const Navigation = createStaticNavigation(RootStack);

export const navigationRef = createNavigationContainerRef();

const THEME: Theme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.page, card: colors.card },
};

export function AppNavigation(): ReactElement {
  return (
    <>
      <Navigation ref={navigationRef} theme={THEME} documentTitle={{ enabled: false }} />
      <Snackbar />
      <Dialog />
    </>
  );
}
