import type { Backup } from '../domain/backup/backupFile';
import { forEveryTable } from '../domain/backup/userTables';
import type { MealEntry, NoteEntry, StressEntry, SymptomEntry } from '../domain/diary/entries';
import type { Scan } from '../domain/scan/scan';
import { exportedSettingsOf } from '../domain/settings';

let count = 0;
const nextId = () => `id-${String((count += 1)).padStart(8, '0')}`;
const entryBase = () => ({ id: nextId(), at: Date.now(), utcOffsetMinutes: 60, text: '' });

export const aScan = (fields: Partial<Scan> = {}): Scan => ({
  id: nextId(),
  createdAt: Date.now(),
  source: 'manual',
  status: 'ready',
  barcode: null,
  productName: null,
  ingredientsText: 'rice, salt',
  textWasCut: false,
  photoShows: null,
  servings: null,
  aiResult: null,
  ...fields,
});

export const aMeal = (fields: Partial<MealEntry> = {}): MealEntry => ({
  ...entryBase(),
  type: 'meal',
  mealId: nextId(),
  mealName: 'Lunch',
  answers: {},
  portion: 'normal',
  isHomemade: null,
  scanId: null,
  groups: null,
  doubtfulGroups: [],
  foodIds: [],
  ...fields,
});

export const aSymptom = (fields: Partial<SymptomEntry> = {}): SymptomEntry => ({
  ...entryBase(),
  type: 'symptom',
  symptomTags: [],
  bloating: 0,
  pain: 0,
  gas: 0,
  urgency: 0,
  stoolForm: null,
  ...fields,
});

export const aStress = (fields: Partial<StressEntry> = {}): StressEntry => ({
  ...entryBase(),
  type: 'stress',
  stressLevel: 5,
  ...fields,
});

export const aNote = (fields: Partial<NoteEntry> = {}): NoteEntry => ({
  ...entryBase(),
  type: 'note',
  remedy: null,
  text: 'A note',
  tags: [],
  ...fields,
});

export const aRemedy = (remedy: string, fields: Partial<NoteEntry> = {}): NoteEntry =>
  aNote({ text: '', tags: ['medication'], remedy, ...fields });

export const NO_USER_DATA = forEveryTable((): never[] => []);

export const aBackup = (fields: Partial<Backup> = {}): Backup => ({
  exportedAt: Date.now(),
  ...exportedSettingsOf({}),
  ...NO_USER_DATA,
  ...fields,
});
