import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import type { Suggestion } from '../../../domain/looseFood/suggestions';
import { capitalised } from '../../../i18n/formats';

interface SuggestionRowsProps {
  suggestions: readonly Suggestion[];
  onChoose: (suggestion: Suggestion) => unknown;
}

export function SuggestionRows({ suggestions, onChoose }: SuggestionRowsProps): ReactElement {
  const { t } = useTranslation();
  const kindOf = (suggestion: Suggestion): string | undefined => {
    if (suggestion.kind === 'product') return t('scan.food.kinds.product');
    return suggestion.food.type === 'dish' ? t('scan.food.kinds.dish') : undefined;
  };
  return (
    <RowGroup>
      {suggestions.map((suggestion, at) => (
        <ListRow
          key={at}
          title={capitalised(suggestion.name)}
          value={kindOf(suggestion)}
          onPress={() => onChoose(suggestion)}
        />
      ))}
    </RowGroup>
  );
}
