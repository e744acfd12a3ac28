import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { forgetProduct } from '../../../actions/scan/taughtProducts';
import { AppText } from '../../../components/AppText';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/Sheet';
import type { TaughtProduct } from '../../../domain/scan/scan';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { barcodeLabel } from '../../../wording/scan/wordScans';

interface ListOriginSheetProps {
  scanId: string;
  barcode: string;
  /** Null when the scan's list is not the one remembered for its barcode. */
  product: TaughtProduct | null;
  /** Whether the barcode has had another list since. */
  isEarlier: boolean;
  onClose: () => void;
}

export function ListOriginSheet({
  scanId,
  barcode,
  product,
  isEarlier,
  onClose,
}: ListOriginSheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  const open = (screen: 'ListEditor' | 'ListPhoto'): void => {
    onClose();
    navigation.navigate(screen, { scanId });
  };

  return (
    <Sheet title={barcodeLabel(barcode)} onClose={onClose}>
      <AppText tone="muted">
        {t(`scan.lookup.origin.${product ? 'remembered' : isEarlier ? 'superseded' : 'canDiffer'}`)}
      </AppText>
      <View className="-mx-4">
        <ListRow icon="edit" title={t('scan.lookup.origin.correct')} onPress={() => open('ListEditor')} />
        <ListRow
          icon="photo-camera"
          title={t('scan.lookup.origin.photograph')}
          onPress={() => open('ListPhoto')}
        />
        {product && (
          <ListRow
            icon="bookmark-remove"
            title={t('scan.lookup.origin.forget')}
            detail={t('scan.lookup.origin.forgetDetail')}
            onPress={() => forgetProduct(product).then(onClose)}
          />
        )}
      </View>
    </Sheet>
  );
}
