import { useTranslation } from 'react-i18next';
import type { Entitlement } from '../../domain/api/schemas';
import { UNKNOWN_ENTITLEMENT } from '../../domain/premium/lastKnown';
import { useFormats } from '../../i18n/useFormats';

/** An entitlement in a few words. */
export function useStatusText(): (entitlement: Entitlement) => string {
  const { t } = useTranslation();
  const formats = useFormats();
  return ({ premium, trialEndsAt, source }) => {
    if (source === UNKNOWN_ENTITLEMENT.source) return t('premium.status.unknown');
    if (trialEndsAt === null) return t(premium ? 'premium.status.active' : 'premium.status.free');
    const date = formats.date(trialEndsAt);
    return t(premium ? 'premium.status.trial' : 'premium.status.trialEnded', { date });
  };
}
