import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import type { TaughtProduct } from '../../domain/scans/scan';
import { barcodeLabel } from '../../hooks/products/scanTitle';
import { forgetProduct } from '../../hooks/products/taughtProducts';
import { useAppNavigation } from '../../hooks/useAppNavigation';

interface ListOriginSheetProps {
  scanId: string;
  barcode: string;
  /** Null when the scan's list is not the one remembered for its barcode. */
  product: TaughtProduct | null;
  onClose: () => void;
}

export function ListOriginSheet({ scanId, barcode, product, onClose }: ListOriginSheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  const open = (screen: 'ListEditor' | 'ListPhoto'): void => {
    onClose();
    navigation.navigate(screen, { scanId });
  };

  return (
    <Sheet title={barcodeLabel(barcode)} onClose={onClose}>
      <AppText tone="muted">{t(`products.origin.${product ? 'remembered' : 'canDiffer'}`)}</AppText>
      <View className="-mx-4">
        <ListRow icon="edit" title={t('products.origin.correct')} onPress={() => open('ListEditor')} />
        <ListRow
          icon="photo-camera"
          title={t('products.origin.photograph')}
          onPress={() => open('ListPhoto')}
        />
        {product && (
          <ListRow
            icon="bookmark-remove"
            title={t('products.origin.forget')}
            detail={t('products.origin.forgetDetail')}
            onPress={() => forgetProduct(product).then(onClose)}
          />
        )}
      </View>
    </Sheet>
  );
}
