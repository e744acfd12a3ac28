import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { confirmProduct, needsRecheck } from '../../../actions/scan/taughtProducts';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { originOf } from '../../../domain/scan/origin';
import type { Scan } from '../../../domain/scan/scan';
import { useTaughtProduct } from '../../../hooks/scan/storedScans';
import { useAppNavigation } from '../../../hooks/useAppNavigation';

/** Asks for a look at the pack when its remembered list is old. */
export function RecheckNotice({ scan }: { scan: Scan }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { data: taught } = useTaughtProduct(scan.barcode);
  const product = taught && originOf(scan, taught).product;
  if (!product || !needsRecheck(product)) return null;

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
