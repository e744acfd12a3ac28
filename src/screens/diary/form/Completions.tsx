import { useMemo, type ReactElement } from 'react';
import { Chip } from '../../../components/Chip';
import { isSameDish } from '../../../domain/diary/dishAnswers';
import { completedWith, linkedTo } from '../../../domain/diary/mealDraft';
import { suggestionsFor } from '../../../domain/looseFood/suggestions';
import { useCompletions } from '../../../hooks/diary/earlierMeals';
import { useScansById } from '../../../hooks/diary/useLinkableScans';
import { useOwnProducts } from '../../../hooks/scan/storedScans';
import { useVoice } from '../../../hooks/useVoice';
import { capitalised } from '../../../i18n/formats';
import { mealNameOfScan } from '../../../wording/scan/wordScans';
import type { MealProps } from './mealProps';

/** The catalogue only fills the line up to this many. */
const ENOUGH = 2;

/** What the user ate before under such a name, and then what Scan's search finds. */
export function Completions({ meal, onChange }: MealProps): ReactElement {
  const { t, language } = useVoice();
  const typed = meal.mealName;
  const own = useOwnProducts(typed !== '');
  const found = useMemo(
    () => (typed === '' ? [] : suggestionsFor(typed, own ?? [], language)),
    [typed, own, language],
  );
  const earlier = useCompletions(typed).filter(
    ({ mealName, scanId }) => scanId !== null || !isSameDish(mealName, typed),
  );
  const products = useScansById(
    found.flatMap((each) => (each.kind === 'product' && each.scanId) || []),
  ).filter(
    (scan) =>
      !earlier.some(({ mealName, scanId }) => scanId !== null && isSameDish(mealName, mealNameOfScan(scan))),
  );
  const isComplete = found.some(({ name }) => isSameDish(name, typed));
  const foods = (isComplete ? [] : found)
    .filter(
      ({ kind, name }) => kind === 'catalogue' && !earlier.some(({ mealName }) => isSameDish(mealName, name)),
    )
    .slice(0, Math.max(0, ENOUGH - earlier.length - products.length))
    .map(({ name }) => capitalised(name));

  return (
    <>
      {earlier.map((food) => (
        <Chip
          key={food.mealName}
          icon="history"
          label={food.mealName}
          onPress={() => onChange(completedWith(meal, food))}
        />
      ))}
      {foods.map((mealName) => (
        <Chip key={mealName} label={mealName} onPress={() => onChange({ ...meal, mealName })} />
      ))}
      {products.map((scan) => (
        <Chip
          key={scan.id}
          icon="qr-code-scanner"
          label={mealNameOfScan(scan)}
          spoken={t('diary.meal.scanned', { name: mealNameOfScan(scan) })}
          onPress={() => onChange(linkedTo({ ...meal, mealName: '' }, scan, mealNameOfScan(scan)))}
        />
      ))}
    </>
  );
}
