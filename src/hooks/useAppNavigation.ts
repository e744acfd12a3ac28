import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

type Routes = { [Name in keyof ReactNavigation.RootParamList]: ReactNavigation.RootParamList[Name] };

export type AppNavigation = NativeStackNavigationProp<Routes>;

/** Typed for the root stack. From a tab, only `navigate` is there. */
export function useAppNavigation(): AppNavigation {
  return useNavigation<AppNavigation>();
}

/** Goes back, unless this screen has been left already: by a first tap, or during slow work. */
export function useLeave(): () => void {
  const navigation = useAppNavigation();
  return () => {
    if (navigation.isFocused()) navigation.goBack();
  };
}

/** Opens a screen that an action needs first, and resolves when the user is back from it. */
export function useDetour(): (route: 'Paywall' | 'Account') => Promise<void> {
  const navigation = useAppNavigation();
  return (route) =>
    new Promise((resolve) => {
      const stopListening = navigation.addListener('focus', () => {
        stopListening();
        resolve();
      });
      navigation.navigate(route);
    });
}
