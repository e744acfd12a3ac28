import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Disclaimer } from '../../components/Disclaimer';
import type { Scan } from '../../domain/scans/scan';
import { removeScan } from '../../hooks/products/scans';
import { useAppNavigation } from '../../hooks/useAppNavigation';

export function ResultEnd({ scan }: { scan: Scan }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  const remove = async (): Promise<void> => {
    await removeScan(scan);
    navigation.goBack();
  };

  return (
    <>
      <Button variant="plain" icon="delete-outline" label={t('result.delete')} onPress={remove} />
      <Disclaimer />
    </>
  );
}
