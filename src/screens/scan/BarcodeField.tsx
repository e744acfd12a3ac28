import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { FieldError } from '../../components/FieldError';
import { IconButton } from '../../components/IconButton';
import { TextField } from '../../components/TextField';
import { hasIngredients, parseBarcode, type Barcode } from '../../domain/barcodes/barcode';
import { useGuardedAction } from '../../hooks/useGuardedAction';

export function BarcodeField({
  onBarcode,
}: {
  onBarcode: (barcode: Barcode) => Promise<void>;
}): ReactElement {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const [error, setError] = useState<string>();

  const change = (text: string): void => {
    setTyped(text);
    setError(undefined);
  };

  const lookUp = (): unknown => {
    if (typed.trim() === '') return setError(t('scan.typed.empty'));
    const code = parseBarcode(typed);
    if ('fault' in code) {
      const digitCount = code.fault === 'length' ? code.digitCount : 0;
      return setError(t(`scan.typed.${code.fault}`, { digitCount }));
    }
    if (!hasIngredients(code.kind)) return setError(t(`scan.notFood.${code.kind}`));
    Keyboard.dismiss();
    return onBarcode(code).then(() => change(''));
  };
  const { run } = useGuardedAction(lookUp);

  return (
    <View className="gap-2">
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <TextField
            hideLabel
            label={t('scan.typed.label')}
            placeholder={t('scan.typed.label')}
            value={typed}
            onChangeText={change}
            onSubmitEditing={run}
            inputMode="numeric"
            returnKeyType="search"
            submitBehavior="submit"
            autoComplete="off"
          />
        </View>
        <IconButton
          icon="arrow-forward"
          label={t('scan.typed.lookUp')}
          onPress={run}
          className="bg-selected"
        />
      </View>
      {error ? <FieldError message={error} /> : null}
    </View>
  );
}
