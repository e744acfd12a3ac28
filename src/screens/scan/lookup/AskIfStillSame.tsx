import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { confirmProduct } from '../../../actions/scan/taughtProducts';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import type { Scan, TaughtProduct } from '../../../domain/scan/scan';
import { useVoice } from '../../../hooks/useVoice';
import { Prompt } from './Prompt';

interface AskIfStillSameProps {
  scan: Scan;
  product: TaughtProduct;
  onDecline: () => void;
}

export function AskIfStillSame({ scan, product, onDecline }: AskIfStillSameProps): ReactElement {
  const { t } = useTranslation();
  const voice = useVoice();
  const name = product.productName;

  return (
    <Prompt
      icon="storefront"
      title={name ? t('scan.lookup.stillSame.named', { name }) : t('scan.lookup.stillSame.unnamed')}
      text={t('scan.lookup.stillSame.text', { date: voice.date(product.confirmedAt) })}
      barcode={product.barcode}
    >
      <View className="mb-2 rounded-field bg-field px-4 py-3">
        <AppText numberOfLines={5}>{product.ingredientsText}</AppText>
      </View>
      <Button label={t('scan.lookup.stillSame.yes')} onPress={() => confirmProduct(product, scan)} />
      <Button variant="tonal" label={t('scan.lookup.stillSame.no')} onPress={onDecline} />
    </Prompt>
  );
}
