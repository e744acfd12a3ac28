import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { SwipeRow } from '../../components/SwipeRow';
import { VerdictBadge } from '../../components/VerdictBadge';
import { dayOf, momentOf, type Day } from '../../domain/diary/days';
import type { Scan } from '../../domain/scans/scan';
import { removeFromHistory } from '../../hooks/products/history';
import { cacheScan } from '../../hooks/products/scanCache';
import { scanTitle } from '../../hooks/products/scanTitle';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAssessment } from '../../hooks/useAssessment';
import { useFormats } from '../../i18n/useFormats';

const STATUS_ICONS = { pending: 'schedule', notFound: 'playlist-add' } as const;

function useWhen(createdAt: number, today: Day): string {
  const { t } = useTranslation();
  const formats = useFormats();
  const recent = (['today', 'yesterday'] as const)[today - dayOf(momentOf(new Date(createdAt)))];
  return recent
    ? t(`products.history.${recent}`, { time: formats.time(createdAt) })
    : formats.date(createdAt);
}

interface HistoryRowProps {
  scan: Scan;
  today: Day;
  /** Adds a delete button, for anyone who can't swipe. */
  deleting: boolean;
}

/** Scores its own scan, so only the rows in view are scored, and never with yesterday's tolerances. */
export const HistoryRow = memo(function HistoryRow({ scan, today, deleting }: HistoryRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { verdict, uncertain } = useAssessment(scan).assessment;
  const when = useWhen(scan.createdAt, today);
  const title = scanTitle(scan);
  const { status } = scan;
  const state = t(status === 'ready' ? `common.verdicts.${verdict}` : `products.history.${status}`);
  const doubt =
    status === 'ready' && uncertain && verdict !== 'unknown' ? t('products.history.uncertain') : null;

  const open = (): void => {
    cacheScan(scan);
    navigation.navigate('ScanResult', { scanId: scan.id });
  };

  return (
    <View className="flex-row items-center gap-2 pb-2">
      <View className="flex-1">
        <SwipeRow
          label={[title, state, doubt, when].filter(Boolean).join(', ')}
          onPress={open}
          onDelete={() => removeFromHistory(scan)}
        >
          <View className="flex-1 gap-2">
            <AppText variant="strong" numberOfLines={2}>
              {title}
            </AppText>
            <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
              {status === 'ready' ? (
                <VerdictBadge verdict={verdict} uncertain={uncertain} />
              ) : (
                <View className="max-w-full flex-row items-center gap-1 py-0.5">
                  <Icon name={STATUS_ICONS[status]} size={16} />
                  <AppText variant="label" tone="muted" className="shrink">
                    {state}
                  </AppText>
                </View>
              )}
              <AppText variant="caption" tone="hint" tabular>
                {doubt ? `${doubt} · ${when}` : when}
              </AppText>
            </View>
          </View>
        </SwipeRow>
      </View>
      {deleting && (
        <IconButton
          icon="delete-outline"
          label={t('products.history.delete', { name: title })}
          onPress={() => removeFromHistory(scan)}
          className="bg-field"
        />
      )}
    </View>
  );
});
