import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { FoldingRow } from '../../../components/FoldingRow';
import { RowGroup } from '../../../components/RowGroup';
import type { LabelReading } from '../../../domain/labels/labelReading';
import { shortened } from '../../../wording/voice';
import { MarkedLabel } from './MarkedLabel';

const PREVIEW_LENGTH = 36;

/** The text that was judged, and what was not recognised in it. */
export function LabelRows({ reading, onEdit }: { reading: LabelReading; onEdit: () => void }): ReactElement {
  const { t } = useTranslation();
  const { unmatchedTokens } = reading;
  return (
    <View className="pt-2">
      <RowGroup>
        {unmatchedTokens.length > 0 && (
          <FoldingRow
            title={t('scan.result.unmatched')}
            preview={shortened(unmatchedTokens.join(', '), PREVIEW_LENGTH)}
          >
            <View className="gap-2 px-5 pb-4">
              <AppText>{unmatchedTokens.join(', ')}</AppText>
              <AppText tone="muted">{t('scan.result.unmatchedHint')}</AppText>
            </View>
          </FoldingRow>
        )}
        <FoldingRow title={t('scan.result.label')}>
          <View className="gap-3 px-5 pb-4">
            <MarkedLabel reading={reading} />
            <Button
              variant="tonal"
              icon="edit"
              label={t('scan.result.editText')}
              onPress={onEdit}
              className="self-start"
            />
          </View>
        </FoldingRow>
      </RowGroup>
    </View>
  );
}
