import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import type { IconName } from '../../components/Icon';
import { kindOfKey } from '../../domain/scans/kindOfKey';
import type { Scan } from '../../domain/scans/scan';
import { lookUpAgain, useIsLookingUp } from '../../hooks/products/lookups';
import { useIsOnline } from '../../hooks/products/useIsOnline';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { Prompt } from './Prompt';

const ICONS = {
  notFound: 'playlist-add',
  nameOnly: 'playlist-add',
  inShop: 'storefront',
  offline: 'cloud-off',
  lookingUp: 'hourglass-empty',
  noAnswer: 'schedule',
} satisfies Record<string, IconName>;

function useReason({ status, barcode, productName }: Scan): keyof typeof ICONS {
  const online = useIsOnline();
  const lookingUp = useIsLookingUp(barcode);
  if (status === 'pending') {
    if (!online) return 'offline';
    return lookingUp ? 'lookingUp' : 'noAnswer';
  }
  if (barcode && kindOfKey(barcode) === 'inShop') return 'inShop';
  return productName ? 'nameOnly' : 'notFound';
}

export function AskForList({ scan }: { scan: Scan }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const reason = useReason(scan);
  const { id: scanId, barcode } = scan;

  return (
    <Prompt
      icon={ICONS[reason]}
      title={t(`products.needed.${reason}.title`)}
      text={t(`products.needed.${reason}.text`)}
      barcode={barcode}
    >
      <Button
        icon="photo-camera"
        label={t('products.needed.photograph')}
        onPress={() => navigation.navigate('ListPhoto', { scanId })}
      />
      <Button
        variant="tonal"
        icon="keyboard"
        label={t('products.needed.type')}
        onPress={() => navigation.navigate('ListEditor', { scanId })}
      />
      {reason === 'noAnswer' && barcode && (
        <Button
          variant="plain"
          icon="refresh"
          label={t('products.needed.lookUpAgain')}
          onPress={() => lookUpAgain(barcode)}
        />
      )}
    </Prompt>
  );
}
