import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { renameProduct } from '../../../actions/scan/shelf';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { Tappable } from '../../../components/Tappable';
import { TextField } from '../../../components/TextField';
import type { Scan } from '../../../domain/scan/scan';
import { MAX_PRODUCT_NAME_LENGTH } from '../../../domain/scan/scanLists';
import { useGuardedAction } from '../../../hooks/useGuardedAction';
import { useUnsavedGuard } from '../../../hooks/useUnsavedGuard';
import { MOST_TEXT_SCALE } from '../../../theme/tokens';

export function ProductName({ name, onPress }: { name: string; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Tappable
      label={t('scan.shelf.rename', { name })}
      onPress={onPress}
      className="flex-1 flex-row items-center gap-2"
    >
      <AppText
        role="heading"
        variant="title"
        numberOfLines={2}
        maxFontSizeMultiplier={MOST_TEXT_SCALE}
        className="shrink"
      >
        {name}
      </AppText>
      <Icon name="edit" size={16} />
    </Tappable>
  );
}

interface ProductNameFieldProps {
  scan: Scan;
  /** What the product goes by when the field is left empty. */
  placeholder: string;
  onDone: () => void;
}

export function ProductNameField({ scan, placeholder, onDone }: ProductNameFieldProps): ReactElement {
  const { t } = useTranslation();
  const [name, setName] = useState(scan.productName ?? '');
  useUnsavedGuard(name !== (scan.productName ?? ''));
  const { run } = useGuardedAction(() => renameProduct(scan, name).then(onDone));
  return (
    <View className="flex-1 flex-row items-center gap-2">
      <View className="flex-1">
        <TextField
          hideLabel
          label={t('scan.shelf.name')}
          placeholder={placeholder}
          value={name}
          onChangeText={setName}
          onSubmitEditing={run}
          maxLength={MAX_PRODUCT_NAME_LENGTH}
          autoFocus
          selectTextOnFocus
          returnKeyType="done"
        />
      </View>
      <IconButton icon="check" label={t('common.save')} onPress={run} className="bg-selected" />
    </View>
  );
}
