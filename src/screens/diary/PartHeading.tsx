import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon, type IconName } from '../../components/Icon';
import type { PartOfDay } from '../../domain/diary/partsOfDay';

const ICONS: Record<PartOfDay, IconName> = {
  night: 'bedtime',
  morning: 'wb-twilight',
  afternoon: 'wb-sunny',
  evening: 'nights-stay',
};

export const PartHeading = memo(function PartHeading({ part }: { part: PartOfDay }): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-2">
      <Icon name={ICONS[part]} size={18} />
      <AppText role="heading" aria-level={2} variant="title" className="shrink">
        {t(`diary.parts.${part}`)}
      </AppText>
      <View className="ml-1 h-px flex-1 bg-divider" />
    </View>
  );
});
