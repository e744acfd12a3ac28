import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Chip } from '../../../components/Chip';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { ListRow } from '../../../components/ListRow';
import { Loaded } from '../../../components/Loaded';
import { Sheet } from '../../../components/Sheet';
import { linkedTo, unlinked } from '../../../domain/diary/mealDraft';
import { MOST_LINKABLE_SCANS, useLinkableScans } from '../../../hooks/diary/useLinkableScans';
import { useScan } from '../../../hooks/scan/storedScans';
import { useVoice } from '../../../hooks/useVoice';
import { mealNameOfScan } from '../../../wording/scan/wordScans';
import type { MealProps } from './mealProps';

function ScanSheet({ meal, onChange, onClose }: MealProps & { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const voice = useVoice();
  const query = useLinkableScans(meal.mealName);
  return (
    <Sheet title={t('diary.meal.link')} onClose={onClose}>
      <Loaded query={query}>
        {(scans) => (
          <>
            <View className="-mx-4">
              {scans.map((scan) => (
                <ListRow
                  key={scan.id}
                  title={mealNameOfScan(scan)}
                  detail={voice.date(scan.createdAt)}
                  onPress={() => onChange(linkedTo(meal, scan, mealNameOfScan(scan)))}
                />
              ))}
            </View>
            {scans.length === 0 && <AppText tone="muted">{t('diary.meal.noScans')}</AppText>}
            {scans.length === MOST_LINKABLE_SCANS && (
              <AppText tone="hint">{t('diary.meal.olderScans')}</AppText>
            )}
          </>
        )}
      </Loaded>
    </Sheet>
  );
}

export function LinkScanChip(props: MealProps): ReactElement {
  const { t } = useTranslation();
  const [choosing, setChoosing] = useState(false);
  return (
    <>
      <Chip icon="qr-code-scanner" label={t('diary.meal.link')} onPress={() => setChoosing(true)} />
      {choosing && <ScanSheet {...props} onClose={() => setChoosing(false)} />}
    </>
  );
}

export function LinkedScan({ scanId, meal, onChange }: MealProps & { scanId: string }): ReactElement {
  const { t } = useTranslation();
  const { data: scan } = useScan(scanId);
  const name = scan ? mealNameOfScan(scan) : null;
  return (
    <View className="flex-row items-center gap-3 rounded-field border border-divider bg-card py-1 pl-4">
      <Icon name="qr-code-scanner" />
      <View className="flex-1">
        <AppText variant="label" tone="muted">
          {t('diary.meal.linked')}
        </AppText>
        <AppText numberOfLines={2}>{scan === null ? t('diary.meal.scanDeleted') : name}</AppText>
      </View>
      <IconButton
        icon="link-off"
        label={t('diary.meal.unlink')}
        onPress={() => onChange(unlinked(meal, name))}
      />
    </View>
  );
}
