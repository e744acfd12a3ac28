import { useAppNavigation } from '../useAppNavigation';

/** Goes to Scan, whose search tells which foods fit the user. */
export function useOpenFoodsThatFit(): () => void {
  const navigation = useAppNavigation();
  return () => navigation.navigate('Tabs', { screen: 'Scan' }, { pop: true });
}
