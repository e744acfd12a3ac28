import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { lookUpAgain } from '../../../actions/scan/lookups';
import { Button } from '../../../components/Button';
import type { IconName } from '../../../components/Icon';
import type { Scan } from '../../../domain/scan/scan';
import { useListNeed, type ListNeed } from '../../../hooks/scan/useListNeed';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { Prompt } from './Prompt';

export const NEED_ICONS = {
  notFound: 'playlist-add',
  nameOnly: 'playlist-add',
  inShop: 'storefront',
  offline: 'cloud-off',
  lookingUp: 'hourglass-empty',
  noAnswer: 'schedule',
} satisfies Record<ListNeed, IconName>;

export function AskForList({ scan }: { scan: Scan }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const reason = useListNeed(scan);
  const { id: scanId, barcode } = scan;

  return (
    <Prompt
      icon={NEED_ICONS[reason]}
      title={t(`scan.lookup.needed.${reason}.title`)}
      text={t(`scan.lookup.needed.${reason}.text`)}
      barcode={barcode}
    >
      <Button
        icon="photo-camera"
        label={t('scan.lookup.needed.photograph')}
        onPress={() => navigation.navigate('ListPhoto', { scanId })}
      />
      <Button
        variant="tonal"
        icon="keyboard"
        label={t('scan.lookup.needed.type')}
        onPress={() => navigation.navigate('ListEditor', { scanId })}
      />
      {reason === 'noAnswer' && barcode && (
        <Button
          variant="plain"
          icon="refresh"
          label={t('scan.lookup.needed.lookUpAgain')}
          onPress={() => lookUpAgain(barcode)}
        />
      )}
    </Prompt>
  );
}
