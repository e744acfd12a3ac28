import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { starProduct } from '../../../actions/scan/shelf';
import { IconButton } from '../../../components/IconButton';
import { Screen } from '../../../components/Screen';
import type { Scan } from '../../../domain/scan/scan';
import { useIsStarred } from '../../../hooks/scan/storedScans';
import { scanTitle } from '../../../wording/scan/wordScans';
import { ProductName, ProductNameField } from './ProductName';

interface ProductScreenProps {
  scan: Scan;
  footer: ReactNode;
  children: ReactNode;
}

/** What stands around a verdict: the product's name and star. */
export function ProductScreen({ scan, footer, children }: ProductScreenProps): ReactElement {
  const { t } = useTranslation();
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

  return (
    <Screen title={heading} actions={!isRenaming && star} footer={!isRenaming && footer}>
      {children}
    </Screen>
  );
}
