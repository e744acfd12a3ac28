import type { TableName, UserData } from '../../domain/backup/userTables';
import { sum } from '../../domain/statistics';
import type { Voice } from '../voice';

/** The tables behind each line of the overview. */
const LINES = {
  entries: ['entries'],
  scans: ['scans'],
  taughtProducts: ['taughtProducts'],
  tolerances: ['tolerances', 'foodTolerances'],
  foodTests: ['foodTests'],
  plans: ['plans'],
} satisfies Record<string, TableName[]>;

export interface RestoreCount {
  label: string;
  inFile: number;
  onPhone: number;
}

export function countsOf(file: UserData, phone: Record<TableName, number>, { t }: Voice): RestoreCount[] {
  // Someone who never started a plan is not told of one.
  const lines = (Object.keys(LINES) as (keyof typeof LINES)[]).filter(
    (line) => line !== 'plans' || file.plans.length + phone.plans > 0,
  );
  return lines.map((line) => ({
    label: t(`profile.restore.counts.${line}`),
    inFile: sum(LINES[line].map((name) => file[name].length)),
    onPhone: sum(LINES[line].map((name) => phone[name])),
  }));
}

export function wordReplacing(counts: readonly RestoreCount[], { t }: Voice): string {
  const lines = counts
    .filter(({ onPhone }) => onPhone > 0)
    .map((count) => t('profile.restore.change', { ...count }));
  return `${t('profile.restore.confirmBody')}\n\n${lines.join('\n')}`.trim();
}
