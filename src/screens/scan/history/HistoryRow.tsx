import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { cacheScan } from '../../../actions/scan/scanCache';
import { removeFromHistory } from '../../../actions/scan/scans';
import { AppText } from '../../../components/AppText';
import { DeletableCard } from '../../../components/DeletableCard';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { VerdictBadge } from '../../../components/VerdictBadge';
import type { Day } from '../../../domain/diary/days';
import type { Scan } from '../../../domain/scan/scan';
import { useIsStarred } from '../../../hooks/scan/storedScans';
import { useAssessment } from '../../../hooks/scan/useAssessment';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useVoice } from '../../../hooks/useVoice';
import { capitalised } from '../../../i18n/formats';
import { wordReason } from '../../../wording/scan/wordVerdict';
import { scanTitle, wordScanTime } from '../../../wording/scan/wordScans';

const STATUS_ICONS = { pending: 'schedule', notFound: 'playlist-add' } as const;

interface HistoryRowProps {
  scan: Scan;
  today: Day;
  /** Adds a delete button, for anyone who can't swipe. */
  deleting: boolean;
  /** What the row stands for, and so what deleting it deletes. */
  extent: 'scan' | 'product';
}

/** Scores its own scan, so only the rows in view are scored, and never with yesterday's tolerances. */
export const HistoryRow = memo(function HistoryRow({
  scan,
  today,
  deleting,
  extent,
}: HistoryRowProps): ReactElement {
  const voice = useVoice();
  const { t } = voice;
  const navigation = useAppNavigation();
  const { reading, assessment } = useAssessment(scan);
  const { verdict, tag } = assessment;
  const when = wordScanTime(scan.createdAt, today, voice);
  const title = scanTitle(scan, reading);
  const reason = capitalised(wordReason(assessment, voice));
  const isStarred = useIsStarred(scan);
  const { status } = scan;
  const state = t(status === 'ready' ? `common.verdicts.${verdict}` : `scan.history.${status}`);
  const doubt = status === 'ready' && tag && verdict !== 'unknown' ? t('scan.history.uncertain') : null;

  const open = (): void => {
    cacheScan(scan);
    navigation.navigate('ScanResult', { scanId: scan.id });
  };

  return (
    <View className="flex-row items-center gap-2 pb-2">
      <View className="flex-1">
        <DeletableCard
          label={[title, state, reason, doubt, when, isStarred && t('scan.history.starred')]
            .filter(Boolean)
            .join(', ')}
          onPress={open}
          onDelete={() => removeFromHistory(scan, extent)}
        >
          <View className="flex-1 gap-2">
            <View className="flex-row gap-2">
              <AppText variant="strong" numberOfLines={2} className="flex-1">
                {title}
              </AppText>
              {isStarred && <Icon name="star" size={18} tone="ink" />}
            </View>
            {reason ? (
              <AppText tone="muted" numberOfLines={2} className="-mt-1.5">
                {reason}
              </AppText>
            ) : null}
            <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
              {status === 'ready' ? (
                <VerdictBadge verdict={verdict} uncertain={tag} />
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
        </DeletableCard>
      </View>
      {deleting && (
        <IconButton
          icon="delete-outline"
          label={t('scan.history.delete', { name: title })}
          onPress={() => removeFromHistory(scan, extent)}
          className="bg-field"
        />
      )}
    </View>
  );
});
