import type { TableName, UserData } from '../../domain/backup/userTables';
import type { Voice } from '../voice';

/** The tables behind each line of the overview. */
const LINES = {
  entries: ['entries'],
  scans: ['scans'],
  taughtProducts: ['taughtProducts'],
  tolerances: ['tolerances', 'foodTolerances'],
  foodTests: ['foodTests'],
} satisfies Record<string, TableName[]>;

export interface RestoreCount {
  label: string;
  inFile: number;
  onPhone: number;
}

export function countsOf(file: UserData, phone: Record<TableName, number>, { t }: Voice): RestoreCount[] {
  return (Object.keys(LINES) as (keyof typeof LINES)[]).map((line) => ({
    label: t(`profile.restore.counts.${line}`),
    inFile: LINES[line].reduce((sum, name) => sum + file[name].length, 0),
    onPhone: LINES[line].reduce((sum, name) => sum + phone[name], 0),
  }));
}

export function wordReplacing(counts: readonly RestoreCount[], { t }: Voice): string {
  const lines = counts
    .filter(({ onPhone }) => onPhone > 0)
    .map((count) => t('profile.restore.change', { ...count }));
  return `${t('profile.restore.confirmBody')}\n\n${lines.join('\n')}`.trim();
}
