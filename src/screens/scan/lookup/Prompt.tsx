import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import type { IconName } from '../../../components/Icon';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { barcodeLabel } from '../../../wording/scan/wordScans';

interface PromptProps {
  icon: IconName;
  title: string;
  text: string;
  barcode: string | null;
  /** The ways on. */
  children: ReactNode;
}

/** Fills the place of the verdict, which puts its buttons within a thumb's reach. */
export function Prompt({ barcode, ...prompt }: PromptProps): ReactElement {
  useAnnouncement(prompt.title);
  return (
    <Card aria-live="polite" className="grow">
      <EmptyState {...prompt} />
      {barcode && (
        <View className="items-center">
          <AppText variant="caption" tone="hint" tabular selectable>
            {barcodeLabel(barcode)}
          </AppText>
        </View>
      )}
    </Card>
  );
}
