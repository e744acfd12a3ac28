import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Notice } from '../../../components/Notice';
import { Tag } from '../../../components/Tag';
import { VerdictBadge } from '../../../components/VerdictBadge';
import type { Assessment } from '../../../domain/scoring/assessment';
import { useHasRoomForPictures } from '../../../hooks/screenRoom';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import type { WordedVerdict } from '../../../wording/scan/wordVerdict';
import { ScoreScale } from './ScoreScale';

interface VerdictCardProps {
  assessment: Assessment;
  worded: WordedVerdict;
  /** Offered when the user can take the doubt away. */
  onCheckList?: () => void;
}

/** Doubt is said once: in a banner under the card when it matters, else in a tag and small print. */
export function VerdictCard({ assessment, worded, onCheckList }: VerdictCardProps): ReactElement {
  const { t } = useTranslation();
  const { verdict, tag, score } = assessment;
  const { sentence, caveat, doubt, banner } = worded;
  useAnnouncement(t(`common.verdicts.${verdict}`));
  const hasRoom = useHasRoomForPictures();
  const isQuiet = tag && !banner && verdict !== 'unknown';
  const checkList = onCheckList && (
    <Button variant="tonal" label={t('scan.result.uncertain.checkList')} onPress={onCheckList} />
  );

  return (
    <>
      <Card testID="verdict" aria-live="polite">
        <VerdictBadge size="large" verdict={verdict} uncertain={tag} />
        <AppText variant={hasRoom ? 'statement' : 'lead'}>{sentence}</AppText>
        {caveat && <AppText tone="muted">{caveat}</AppText>}
        {isQuiet && (
          <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
            <Tag label={t('scan.result.uncertain.tag')} />
            <AppText variant="caption" tone="muted" className="min-w-40 flex-1">
              {doubt}
            </AppText>
          </View>
        )}
        {verdict !== 'unknown' && <ScoreScale score={score} verdict={verdict} />}
        {!banner && checkList}
      </Card>
      {banner && (
        <Notice icon="help-outline" title={t('scan.result.uncertain.title')} text={doubt}>
          {checkList}
        </Notice>
      )}
    </>
  );
}
