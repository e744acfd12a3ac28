import { useTranslation } from 'react-i18next';
import { DAILY_ANALYSES } from '../../domain/api/schemas';
import type { BackendFailure } from '../../hooks/premium/callBackend';
import { useFormats } from '../../i18n/useFormats';

/** Why a call to the server failed, and what the user can do. */
export function useFailureText(): (failure: BackendFailure) => string {
  const { t } = useTranslation();
  const formats = useFormats();
  // The server's day starts at midnight UTC.
  const time = formats.time(new Date().setUTCHours(24, 0, 0, 0));
  return (failure) => t(`premium.failures.${failure}`, { most: DAILY_ANALYSES, time });
}
