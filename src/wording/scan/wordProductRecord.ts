import type { ProductRecord } from '../../domain/patterns/productRecord';
import type { Voice } from '../voice';

export function wordProductRecord(
  { timesEaten, meanAfter, meanAfterOthers }: ProductRecord,
  { t, number }: Voice,
): string {
  const figures = { times: timesEaten, after: number(meanAfter, 1) };
  return meanAfterOthers === null
    ? t('scan.result.diary.alone', figures)
    : t('scan.result.diary.compared', { ...figures, others: number(meanAfterOthers, 1) });
}
