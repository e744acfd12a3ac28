import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { confirmProduct } from '../../../actions/scan/taughtProducts';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import type { Scan, TaughtProduct } from '../../../domain/scan/scan';
import { useAppNavigation } from '../../../hooks/useAppNavigation';

export function RecheckNotice({ scan, product }: { scan: Scan; product: TaughtProduct }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Notice icon="update" title={t('scan.lookup.recheck.title')} text={t('scan.lookup.recheck.text')}>
      <View className="flex-row flex-wrap gap-2">
        <Button
          variant="tonal"
          label={t('scan.lookup.recheck.same')}
          onPress={() => confirmProduct(product, scan)}
          className="grow"
        />
        <Button
          variant="tonal"
          label={t('scan.lookup.recheck.changed')}
          onPress={() => navigation.navigate('ListPhoto', { scanId: scan.id, reason: 'newRecipe' })}
          className="grow"
        />
      </View>
    </Notice>
  );
}
