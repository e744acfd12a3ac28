import { useRoute, type RouteProp } from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { starProduct } from '../../../actions/scan/shelf';
import { IconButton } from '../../../components/IconButton';
import { Screen } from '../../../components/Screen';
import type { Scan } from '../../../domain/scan/scan';
import { useIsStarred } from '../../../hooks/scan/storedScans';
import { useHasRoomForPictures } from '../../../hooks/screenRoom';
import { scanTitle } from '../../../wording/scan/wordScans';
import { NextProduct } from './NextProduct';
import { ProductName, ProductNameField } from './ProductName';

export type ScanResultParams = {
  scanId: string;
  /** Whether the user came from the camera, and may have more products to scan. */
  keepsScanning?: boolean;
};

interface ProductScreenProps {
  scan: Scan;
  footer: ReactNode;
  children: ReactNode;
}

/** What stands around a verdict: the product's name and star, and in a shop the camera for the next one. */
export function ProductScreen({ scan, footer, children }: ProductScreenProps): ReactElement {
  const { t } = useTranslation();
  const { params } = useRoute<RouteProp<Record<'ScanResult', ScanResultParams>>>();
  const [keepsScanning, setKeepsScanning] = useState(params.keepsScanning);
  const hasRoom = useHasRoomForPictures();
  const [isRenaming, setRenaming] = useState(false);
  const isStarred = useIsStarred(scan);
  const title = scanTitle(scan);

  const heading = isRenaming ? (
    <ProductNameField
      scan={scan}
      placeholder={scanTitle({ ...scan, productName: null })}
      onDone={() => setRenaming(false)}
    />
  ) : (
    <ProductName name={title} onPress={() => setRenaming(true)} />
  );
  const star = (
    <IconButton
      role="switch"
      aria-checked={isStarred}
      icon={isStarred ? 'star' : 'star-border'}
      label={t('scan.shelf.star')}
      onPress={() => starProduct(scan, !isStarred)}
    />
  );
  const controls = (
    <>
      {keepsScanning && hasRoom && (
        <NextProduct barcode={scan.barcode} onClose={() => setKeepsScanning(false)} />
      )}
      {footer}
    </>
  );

  return (
    <Screen title={heading} actions={!isRenaming && star} footer={!isRenaming && controls}>
      {children}
    </Screen>
  );
}
