import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import type { Scan, TaughtProduct } from '../../domain/scans/scan';
import { confirmProduct } from '../../hooks/products/taughtProducts';
import { useFormats } from '../../i18n/useFormats';
import { Prompt } from './Prompt';

interface AskIfStillSameProps {
  scan: Scan;
  product: TaughtProduct;
  onDecline: () => void;
}

export function AskIfStillSame({ scan, product, onDecline }: AskIfStillSameProps): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const name = product.productName;

  return (
    <Prompt
      icon="storefront"
      title={name ? t('products.stillSame.named', { name }) : t('products.stillSame.unnamed')}
      text={t('products.stillSame.text', { date: formats.date(product.confirmedAt) })}
      barcode={product.barcode}
    >
      <View className="mb-2 rounded-field bg-field px-4 py-3">
        <AppText numberOfLines={5}>{product.ingredientsText}</AppText>
      </View>
      <Button label={t('products.stillSame.yes')} onPress={() => confirmProduct(product, scan)} />
      <Button variant="tonal" label={t('products.stillSame.no')} onPress={onDecline} />
    </Prompt>
  );
}
