import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { TextField } from '../../../components/TextField';
import { MAX_SEARCH_LENGTH } from '../../../domain/scan/search';

interface HistorySearchProps {
  search: string;
  onChange: (search: string) => void;
}

export const HistorySearch = memo(function HistorySearch({
  search,
  onChange,
}: HistorySearchProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View>
      <TextField
        hideLabel
        label={t('scan.history.search')}
        placeholder={t('scan.history.searchShort')}
        value={search}
        onChangeText={onChange}
        maxLength={MAX_SEARCH_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        className={search === '' ? 'pr-4' : 'pr-12'}
      />
      {search !== '' && (
        <IconButton
          icon="close"
          label={t('scan.history.clearSearch')}
          onPress={() => onChange('')}
          className="absolute inset-y-0 right-0"
        />
      )}
    </View>
  );
});
