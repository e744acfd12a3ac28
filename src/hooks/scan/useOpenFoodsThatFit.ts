import { useAppNavigation } from '../useAppNavigation';

export function useOpenFoodsThatFit(): () => void {
  const navigation = useAppNavigation();
  return () => navigation.navigate('FoodsThatFit');
}
