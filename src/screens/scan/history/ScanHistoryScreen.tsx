import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { isNarrowed, type Narrowing } from '../../../actions/scan/readHistory';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { IconButton } from '../../../components/IconButton';
import { ListCell } from '../../../components/ListCell';
import { Loaded } from '../../../components/Loaded';
import { Screen } from '../../../components/Screen';
import { TextField } from '../../../components/TextField';
import type { Scan } from '../../../domain/scan/scan';
import { MAX_SEARCH_LENGTH } from '../../../domain/scan/search';
import { useHistory } from '../../../hooks/scan/useHistory';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useCurrentDay } from '../../../hooks/useClock';
import { colors } from '../../../theme/tokens';
import { HistoryFilters } from './HistoryFilters';
import { HistoryRow } from './HistoryRow';

/** Lets the last row scroll clear of the undo message. */
const LIST_END = { paddingBottom: 148 };
/** Otherwise a new or restored first row is put just above the top, out of sight. */
const NO_ANCHORING = { disabled: true };
/** Fills the screen in two passes of layout instead of five. */
const FIRST_DRAW = { initialDrawBatchSize: 5 };
/** About one row beyond each edge. */
const DRAW_DISTANCE = 100;

export function ScanHistoryScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const today = useCurrentDay();
  const list = useRef<FlashListRef<Scan>>(null);
  const [search, setSearch] = useState('');
  const [deleting, setDeleting] = useState(false);
  const [narrowing, setNarrowing] = useState<Narrowing>({ verdict: null, starred: false });
  const { query, isLooking, showMore } = useHistory(search, narrowing);
  const extent = isNarrowed(narrowing) ? 'product' : 'scan';
  const hasNoScans =
    search === '' && extent === 'scan' && query.data?.length === 0 && !query.isPlaceholderData;
  const nothing = search !== '' ? 'noMatch' : narrowing.verdict ? 'noVerdict' : 'noStars';

  const toTop = (): void => list.current?.scrollToOffset({ offset: 0, animated: false });
  const searchFor = (typed: string): void => {
    setSearch(typed);
    toTop();
  };
  const narrow = (next: Narrowing): void => {
    setNarrowing(next);
    toTop();
  };

  if (hasNoScans) {
    return (
      <Screen title={t('scan.history.title')}>
        <EmptyState icon="history" title={t('scan.history.empty')} text={t('scan.history.emptyText')}>
          <Button
            label={t('scan.history.scan')}
            onPress={() => navigation.popTo('Tabs', { screen: 'Scan' })}
          />
        </EmptyState>
      </Screen>
    );
  }

  const toggle = (
    <Button
      variant="plain"
      label={t(deleting ? 'common.done' : 'scan.history.edit')}
      onPress={() => setDeleting(!deleting)}
    />
  );

  return (
    <Screen title={t('scan.history.title')} actions={toggle} scroll={false}>
      <View>
        <TextField
          hideLabel
          label={t('scan.history.search')}
          placeholder={t('scan.history.searchShort')}
          value={search}
          onChangeText={searchFor}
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
            onPress={() => searchFor('')}
            className="absolute inset-y-0 right-0"
          />
        )}
      </View>
      <HistoryFilters narrowing={narrowing} onChange={narrow} />
      <Loaded query={query}>
        {(scans) => (
          <FlashList
            ref={list}
            testID="history"
            data={scans}
            CellRendererComponent={ListCell}
            keyExtractor={(scan) => scan.id}
            renderItem={({ item }) => (
              <HistoryRow scan={item} today={today} deleting={deleting} extent={extent} />
            )}
            onEndReached={showMore}
            onEndReachedThreshold={2}
            ListEmptyComponent={
              isLooking || query.isPlaceholderData ? null : (
                <View role="status">
                  <EmptyState
                    icon={nothing === 'noStars' ? 'star-border' : 'search-off'}
                    title={t(`scan.history.${nothing}`)}
                    text={t(`scan.history.${nothing}Text`)}
                  />
                </View>
              )
            }
            ListFooterComponent={
              isLooking ? (
                <ActivityIndicator aria-label={t('common.loading')} color={colors.muted} className="py-6" />
              ) : null
            }
            maintainVisibleContentPosition={NO_ANCHORING}
            overrideProps={FIRST_DRAW}
            drawDistance={DRAW_DISTANCE}
            contentContainerStyle={LIST_END}
            keyboardShouldPersistTaps="handled"
          />
        )}
      </Loaded>
    </Screen>
  );
}
