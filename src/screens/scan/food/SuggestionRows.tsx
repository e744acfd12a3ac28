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
  return (
    <RowGroup>
      {suggestions.map((suggestion, at) => (
        <ListRow
          key={at}
          title={capitalised(suggestion.name)}
          value={suggestion.kind === 'food' ? undefined : t(`scan.food.kinds.${suggestion.kind}`)}
          onPress={() => onChoose(suggestion)}
        />
      ))}
    </RowGroup>
  );
}
