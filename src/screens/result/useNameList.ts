import { useTranslation } from 'react-i18next';
import { useFormats } from '../../i18n/useFormats';

const MOST_NAMED = 3;

/** Joins names for one short sentence: "onion, wheat, milk and 4 more". */
export function useNameList(): (names: readonly string[]) => string {
  const { t } = useTranslation();
  const formats = useFormats();
  return (names) => {
    const distinct = [...new Set(names)];
    if (distinct.length <= MOST_NAMED + 1) return formats.list(distinct);
    return formats.list([
      ...distinct.slice(0, MOST_NAMED),
      t('result.more', { count: distinct.length - MOST_NAMED }),
    ]);
  };
}
