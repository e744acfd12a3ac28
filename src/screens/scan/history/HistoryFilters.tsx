import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import type { Narrowing } from '../../../actions/scan/readHistory';
import { Chip } from '../../../components/Chip';
import { VERDICTS } from '../../../domain/scoring/assessment';
import { useHasRoomForPictures } from '../../../hooks/screenRoom';

interface HistoryFiltersProps {
  narrowing: Narrowing;
  onChange: (narrowing: Narrowing) => void;
}

export function HistoryFilters({ narrowing, onChange }: HistoryFiltersProps): ReactElement {
  const { t } = useTranslation();
  const hasRoom = useHasRoomForPictures();
  const chips = (
    <>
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
          onPress={() => onChange({ ...narrowing, verdict: narrowing.verdict === verdict ? null : verdict })}
        />
      ))}
    </>
  );
  // Several rows of chips would leave a short screen no room for the list.
  return (
    <View role="group" aria-label={t('scan.history.filters')} className="-mx-5 -my-2">
      {hasRoom ? (
        <View className="flex-row flex-wrap gap-x-2 px-5">{chips}</View>
      ) : (
        <ScrollView horizontal keyboardShouldPersistTaps="handled" contentContainerClassName="gap-2 px-5">
          {chips}
        </ScrollView>
      )}
    </View>
  );
}
