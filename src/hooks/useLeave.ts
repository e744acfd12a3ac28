import { useAppNavigation } from './useAppNavigation';

/** Goes back, unless this screen has been left already: by a first tap, or during slow work. */
export function useLeave(): () => void {
  const navigation = useAppNavigation();
  return () => {
    if (navigation.isFocused()) navigation.goBack();
  };
}
