import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Disclaimer } from '../../components/Disclaimer';
import type { Scan } from '../../domain/scans/scan';
import { removeScan } from '../../hooks/products/scans';
import { useLeave } from '../../hooks/useLeave';

export function ResultEnd({ scan }: { scan: Scan }): ReactElement {
  const { t } = useTranslation();
  const leave = useLeave();

  const remove = async (): Promise<void> => {
    await removeScan(scan);
    leave();
  };

  return (
    <>
      <Button variant="plain" icon="delete-outline" label={t('result.delete')} onPress={remove} />
      <Disclaimer />
    </>
  );
}
