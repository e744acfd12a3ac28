import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FieldError } from '../../components/FieldError';
import { IconButton } from '../../components/IconButton';
import { TextField } from '../../components/TextField';
import type { TypedLookup } from '../../hooks/scan/useTypedLookup';
import { useGuardedAction } from '../../hooks/useGuardedAction';

export function LookupField({ lookup }: { lookup: TypedLookup }): ReactElement {
  const { t } = useTranslation();
  const { typed, change, isOpen, open, close, error, submit } = lookup;
  const { run } = useGuardedAction(submit);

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
            onFocus={open}
            onSubmitEditing={run}
            returnKeyType="search"
            submitBehavior="submit"
            autoComplete="off"
            autoCapitalize="none"
            autoCorrect={false}
          />
        </View>
        {isOpen && <IconButton icon="close" label={t('scan.fit.close')} onPress={close} />}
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
