import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import type { Scan } from '../../domain/scan/scan';
import { scanTitle } from '../../wording/scan/wordScans';

/** Says which product the next list goes to. */
export function AwaitedBarcode({ scan, onLetGo }: { scan: Scan; onLetGo: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="-my-2 flex-row items-center gap-2 pl-2">
      <Icon name="link" />
      <AppText tone="muted" tabular numberOfLines={2} className="flex-1">
        {scanTitle(scan)}
      </AppText>
      <IconButton icon="close" label={t('scan.photo.letGo')} onPress={onLetGo} />
    </View>
  );
}
