import { useAppNavigation } from '../../hooks/useAppNavigation';

/** Goes back after slow work, unless the user has left this screen in the meantime. */
export function useLeave(): () => void {
  const navigation = useAppNavigation();
  return () => {
    if (navigation.isFocused()) navigation.goBack();
  };
}
