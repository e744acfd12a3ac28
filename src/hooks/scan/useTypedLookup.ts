import { useIsFocused, useNavigationState } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { Keyboard } from 'react-native';
import { hasIngredients, parseBarcode, type Barcode } from '../../domain/barcodes/barcode';
import { foodIndex, isFoodText, suggestionsFor, type Suggestion } from '../../domain/looseFood/suggestions';
import { tidyName } from '../../domain/diary/mealDraft';
import { MAX_PRODUCT_NAME_LENGTH } from '../../domain/scan/scanLists';
import { foldText } from '../../domain/text/foldText';
import { useAppNavigation } from '../useAppNavigation';
import { useBackKey } from '../useBackKey';
import { useVoice } from '../useVoice';
import { useOwnProducts } from './storedScans';

export interface TypedLookup {
  typed: string;
  change: (text: string) => void;
  /** Whether the search has taken the camera's place. */
  isOpen: boolean;
  /** Also indexes the names, which only typing needs, while the keyboard rises. */
  open: () => void;
  close: () => void;
  error: string | undefined;
  /** Null unless a food is being typed. */
  suggestions: readonly Suggestion[] | null;
  choose: (suggestion: Suggestion) => unknown;
  submit: () => unknown;
}

/** Scan's one field, for a barcode or a food. */
export function useTypedLookup(onBarcode: (barcode: Barcode) => Promise<void>): TypedLookup {
  const { t, language } = useVoice();
  const navigation = useAppNavigation();
  const [typed, setTyped] = useState('');
  const [error, setError] = useState<string>();
  const [isOpen, setOpen] = useState(false);
  const isFood = isFoodText(typed);
  const products = useOwnProducts(isOpen);
  const suggestions = useMemo(
    () => (isFood ? suggestionsFor(typed, products ?? [], language) : null),
    [isFood, typed, products, language],
  );

  const change = (text: string): void => {
    setTyped(text);
    if (text !== '') setOpen(true);
    setError(undefined);
  };
  const open = (): void => {
    setOpen(true);
    foodIndex(language);
  };
  const close = (): void => {
    Keyboard.dismiss();
    setOpen(false);
    change('');
  };
  useBackKey(useIsFocused() && isOpen ? close : undefined);

  // Whoever comes back from another tab expects the camera.
  const isOnScanTab = useNavigationState(({ routes, index }) => routes[index]?.name === 'Scan');
  if (isOpen && !isOnScanTab && typed === '') setOpen(false);

  const openBarcode = (text: string): unknown => {
    const code = parseBarcode(text);
    if ('fault' in code) {
      const digitCount = code.fault === 'length' ? code.digitCount : 0;
      return setError(t(`scan.typed.${code.fault}`, { digitCount }));
    }
    if (!hasIngredients(code.kind)) return setError(t(`scan.notFood.${code.kind}`));
    return onBarcode(code).then(close);
  };

  const openFood = (name: string): void => {
    navigation.navigate('FoodResult', { name });
    close();
  };

  const choose = (suggestion: Suggestion): unknown => {
    if (suggestion.kind !== 'product') return openFood(suggestion.name);
    if (!suggestion.scanId) return openBarcode(suggestion.barcode ?? '');
    navigation.navigate('ScanResult', { scanId: suggestion.scanId });
    return close();
  };

  const submit = (): unknown => {
    const name = tidyName(typed);
    if (name === '') return setError(t('scan.typed.empty'));
    if (!isFood) return openBarcode(typed);
    if (name.length > MAX_PRODUCT_NAME_LENGTH) return setError(t('scan.food.tooLong'));
    const own = suggestions?.find(
      (each) => each.kind === 'product' && foldText(each.name) === foldText(name),
    );
    return own ? choose(own) : openFood(name);
  };

  return { typed, change, isOpen, open, close, error, suggestions, choose, submit };
}
