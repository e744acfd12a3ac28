import { showToday } from '../../stores/diaryDay';
import { useAppNavigation } from '../useAppNavigation';

/** Goes to today in the Diary, where a running test has its card. */
export function useOpenCard(): () => void {
  const navigation = useAppNavigation();
  return () => {
    showToday();
    navigation.navigate('Tabs', { screen: 'Diary' }, { pop: true });
  };
}
