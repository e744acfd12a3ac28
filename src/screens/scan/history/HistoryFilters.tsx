import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Narrowing } from '../../../actions/scan/readHistory';
import { Chip } from '../../../components/Chip';
import { ChipLine } from '../../../components/ChipLine';
import { VERDICTS } from '../../../domain/scoring/assessment';

interface HistoryFiltersProps {
  narrowing: Narrowing;
  onChange: (narrowing: Narrowing) => void;
}

export const HistoryFilters = memo(function HistoryFilters({
  narrowing,
  onChange,
}: HistoryFiltersProps): ReactElement {
  const { t } = useTranslation();
  // One row that scrolls, since three rows of chips would push the list down.
  return (
    <View role="group" aria-label={t('scan.history.filters')} className="-my-1">
      <ChipLine>
        <Chip
          icon="star-border"
          label={t('scan.history.starred')}
          checked={narrowing.starred}
          onPress={() => onChange({ ...narrowing, starred: !narrowing.starred })}
        />
        {VERDICTS.map((verdict) => (
          <Chip
            key={verdict}
            label={t(`common.verdicts.${verdict}`)}
            checked={narrowing.verdict === verdict}
            onPress={() =>
              onChange({ ...narrowing, verdict: narrowing.verdict === verdict ? null : verdict })
            }
          />
        ))}
      </ChipLine>
    </View>
  );
});
