import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import type { Scan, TaughtProduct } from '../../domain/scans/scan';
import { confirmProduct } from '../../hooks/products/taughtProducts';
import { useAppNavigation } from '../../hooks/useAppNavigation';

export function RecheckNotice({ scan, product }: { scan: Scan; product: TaughtProduct }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Notice icon="update" title={t('products.recheck.title')} text={t('products.recheck.text')}>
      <View className="flex-row flex-wrap gap-2">
        <Button
          variant="tonal"
          label={t('products.recheck.same')}
          onPress={() => confirmProduct(product, scan)}
          className="grow"
        />
        <Button
          variant="tonal"
          label={t('products.recheck.changed')}
          onPress={() => navigation.navigate('ListPhoto', { scanId: scan.id })}
          className="grow"
        />
      </View>
    </Notice>
  );
}
