import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Page } from '../../components/Page';
import { useStartup } from '../../hooks/useStartup';

function OpeningFailed({
  reason,
  retry,
}: Extract<ReturnType<typeof useStartup>, { status: 'failed' }>): ReactElement {
  const { t } = useTranslation();
  return (
    <Page>
      <EmptyState icon="storage" title={t('common.startup.title')} text={t(`common.startup.${reason}`)}>
        <Button label={t('common.retry')} onPress={retry} />
      </EmptyState>
    </Page>
  );
}

/** Holds the app back until its data is open. Data that won't open is left as it is. */
export function StartupGate({ children }: { children: ReactNode }): ReactNode {
  const startup = useStartup();
  if (startup.status === 'failed') return <OpeningFailed {...startup} />;
  return startup.status === 'ready' ? children : null;
}
