import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { removeScan } from '../../../actions/scan/scans';
import { Button } from '../../../components/Button';
import { Disclaimer } from '../../../components/Disclaimer';
import type { Scan } from '../../../domain/scan/scan';
import { useLeave } from '../../../hooks/useAppNavigation';

export function ResultEnd({ scan }: { scan: Scan }): ReactElement {
  const { t } = useTranslation();
  const leave = useLeave();

  const remove = async (): Promise<void> => {
    await removeScan(scan);
    leave();
  };

  return (
    <>
      <Button variant="plain" icon="delete-outline" label={t('scan.result.delete')} onPress={remove} />
      <Disclaimer brief />
    </>
  );
}
