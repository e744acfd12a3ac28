import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useDeferredValue, useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { isNarrowed, type Narrowing } from '../../../actions/scan/readHistory';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { ListCell } from '../../../components/ListCell';
import { Loaded } from '../../../components/Loaded';
import { Screen } from '../../../components/Screen';
import type { Scan } from '../../../domain/scan/scan';
import { useHistory } from '../../../hooks/scan/useHistory';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useCurrentDay } from '../../../hooks/useClock';
import { colors } from '../../../theme/tokens';
import { ShareListButton } from '../food/ShareListButton';
import { HistoryFilters } from './HistoryFilters';
import { HistoryRow } from './HistoryRow';
import { HistorySearch } from './HistorySearch';

/** Lets the last row scroll clear of the undo message. */
const LIST_END = { paddingBottom: 148 };
/** Otherwise a new or restored first row is put just above the top, out of sight. */
const NO_ANCHORING = { disabled: true };
/** Painted before the rest of the screenful, whose swipe gestures take most of the time. */
const FIRST_ROWS = 3;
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
  const showsAll = useDeferredValue(query.data !== undefined);
  const extent = isNarrowed(narrowing) ? 'product' : 'scan';
  const hasNoScans =
    search === '' && extent === 'scan' && query.data?.length === 0 && !query.isPlaceholderData;
  const nothing = search !== '' ? 'noMatch' : narrowing.verdict ? 'noVerdict' : 'noStars';

  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [search, narrowing]);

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

  const actions = (
    <>
      {narrowing.starred && !!query.data?.length && <ShareListButton extent="starred" />}
      <Button
        variant="plain"
        label={t(deleting ? 'common.done' : 'scan.history.edit')}
        onPress={() => setDeleting(!deleting)}
      />
    </>
  );

  return (
    <Screen title={t('scan.history.title')} actions={actions} scroll={false}>
      <HistorySearch search={search} onChange={setSearch} />
      <HistoryFilters narrowing={narrowing} onChange={setNarrowing} />
      <Loaded query={query}>
        {(scans) => (
          <FlashList
            ref={list}
            testID="history"
            data={showsAll ? scans : scans.slice(0, FIRST_ROWS)}
            CellRendererComponent={ListCell}
            keyExtractor={(scan) => scan.id}
            renderItem={({ item }) => (
              <HistoryRow scan={item} today={today} deleting={deleting} extent={extent} />
            )}
            onEndReached={showsAll ? showMore : undefined}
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
            drawDistance={DRAW_DISTANCE}
            contentContainerStyle={LIST_END}
            keyboardShouldPersistTaps="handled"
          />
        )}
      </Loaded>
    </Screen>
  );
}
