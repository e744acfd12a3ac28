import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { colors } from '../theme/tokens';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface LoadedProps<Data> {
  query: Pick<UseQueryResult<Data>, 'data' | 'isError'> & { refetch: () => unknown };
  children: (data: Data) => ReactNode;
}

/** Shows a query's data, or that it is coming, or a retry. */
export function Loaded<Data>({ query, children }: LoadedProps<Data>): ReactElement {
  const { t } = useTranslation();
  if (query.isError) {
    return (
      <EmptyState icon="error-outline" title={t('common.loadFailed')}>
        <Button label={t('common.retry')} onPress={() => query.refetch()} />
      </EmptyState>
    );
  }
  if (query.data === undefined) {
    return <ActivityIndicator aria-label={t('common.loading')} color={colors.muted} className="grow py-10" />;
  }
  return <>{children(query.data)}</>;
}
