import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { IconName } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/Sheet';
import type { Reason } from '../../../domain/scan/teaching';

const CHOICES: readonly (readonly [Reason, IconName])[] = [
  ['correction', 'edit'],
  ['newRecipe', 'update'],
];

interface ReasonSheetProps {
  onChoose: (reason: Reason) => Promise<void>;
  onClose: () => void;
}

/** Only the user knows whether the earlier packs held the old list or the new one. */
export function ReasonSheet({ onChoose, onClose }: ReasonSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={t('scan.editor.reason.question')} onClose={onClose}>
      <View className="-mx-4">
        {CHOICES.map(([reason, icon]) => (
          <ListRow
            key={reason}
            icon={icon}
            title={t(`scan.editor.reason.${reason}.title`)}
            detail={t(`scan.editor.reason.${reason}.detail`)}
            onPress={() => onChoose(reason)}
          />
        ))}
      </View>
    </Sheet>
  );
}
