import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Tappable } from '../../components/Tappable';
import type { Reason } from '../../domain/scan/teaching';
import { useAppNavigation } from '../../hooks/useAppNavigation';

/** Looks like the field that it opens. */
export function TypeListButton({ scanId, reason }: { scanId?: string; reason?: Reason }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Tappable
      label={t('scan.typed.list')}
      onPress={() => navigation.navigate('ListEditor', { scanId, reason })}
      className="flex-row items-center gap-2 rounded-field border border-divider bg-field px-4 py-3"
    >
      <AppText variant="lead" tone="hint" className="flex-1">
        {t('scan.typed.list')}
      </AppText>
      <Icon name="keyboard" tone="ink" />
    </Tappable>
  );
}
