/**
 * What 1.0.0 stored in phone.db.gz (version 3) and wrote to export.json (version 1). Those files never
 * change. A migration that reshapes a row changes only what is expected of it here.
 */
const TEXT = 'Crème "brûlée", 100% <b>zoet</b>\n🧅 \\ _%';
const NO_LIST = {
  productName: null,
  ingredientsText: '',
  textWasCut: false,
  photoShows: null,
  aiResult: null,
};

export const tolerances = [
  { group: 'GOS', level: 'unknown', updatedAt: 1_780_000_000_001 },
  { group: 'fructans', level: 'limited', updatedAt: 1_780_000_000_002 },
  { group: 'lactose', level: 'avoid', updatedAt: 1_780_000_000_003 },
  { group: 'sorbitol', level: 'tolerates', updatedAt: 1_780_000_000_004 },
];

export const scans = [
  {
    id: 'scan-looked-up',
    createdAt: 1_780_000_100_000,
    source: 'barcode',
    status: 'ready',
    barcode: '09520001000010',
    productName: 'Tomatensoep',
    ingredientsText: 'tomaat 80%, ui, knoflook, zout',
    textWasCut: false,
    photoShows: null,
    aiResult: {
      verdict: 'caution',
      summary: TEXT,
      perIngredient: [
        { token: 'ui', group: 'fructans', note: 'Bevat fructanen.' },
        { token: 'zout', note: '' },
      ],
      createdAt: 1_780_000_150_000,
    },
  },
  {
    id: 'scan-photographed',
    createdAt: 1_780_000_200_000,
    source: 'ocr',
    status: 'ready',
    barcode: '09521234567899',
    productName: '007',
    ingredientsText: 'melk, suiker, échalote',
    textWasCut: true,
    photoShows: null,
    aiResult: null,
  },
  {
    id: 'scan-typed',
    createdAt: 1_780_000_300_000,
    source: 'manual',
    status: 'ready',
    barcode: null,
    productName: null,
    ingredientsText: TEXT,
    textWasCut: false,
    photoShows: null,
    aiResult: null,
  },
  {
    id: 'scan-pending',
    createdAt: 1_780_000_400_000,
    source: 'barcode',
    status: 'pending',
    barcode: '09520002000019',
    ...NO_LIST,
  },
  {
    id: 'scan-not-found',
    createdAt: 1_780_000_500_000,
    source: 'barcode',
    status: 'notFound',
    barcode: '09529999999993',
    ...NO_LIST,
  },
];

export const taughtProducts = [
  {
    barcode: '02012345000001',
    productName: null,
    ingredientsText: 'rijst, zout',
    textWasCut: false,
    photoShows: null,
    source: 'manual',
    confirmedAt: 1_780_000_600_000,
  },
  {
    barcode: '09521234567899',
    productName: '007',
    ingredientsText: 'melk, suiker, échalote',
    textWasCut: true,
    photoShows: null,
    source: 'ocr',
    confirmedAt: 1_780_000_200_000,
  },
];

const NO_FODMAPS = {
  'onion-garlic': false,
  wheat: false,
  'other-fructans': false,
  GOS: false,
  sorbitol: false,
  mannitol: false,
  fructose: false,
  lactose: false,
};

export const entries = [
  {
    id: 'meal-linked',
    type: 'meal',
    at: 1_780_030_000_000,
    mealId: 'meal-1780030000000',
    answers: {},
    utcOffsetMinutes: 120,
    text: TEXT,
    mealName: 'Tomatensoep',
    portion: 'large',
    scanId: 'scan-looked-up',
    groups: ['fructans'],
    doubtfulGroups: [],
    foodIds: ['onion', 'garlic'],
  },
  {
    id: 'meal-doubtful',
    type: 'meal',
    at: 1_780_040_000_000,
    mealId: 'meal-1780040000000',
    answers: {},
    utcOffsetMinutes: 120,
    text: '',
    mealName: 'Crème brûlée',
    portion: 'small',
    scanId: 'scan-deleted',
    groups: ['fructose', 'lactose'],
    doubtfulGroups: ['lactose'],
    foodIds: ['honey', 'cream'],
  },
  {
    id: 'meal-of-none',
    type: 'meal',
    at: 1_780_050_000_000,
    mealId: 'meal-1780050000000',
    answers: NO_FODMAPS,
    utcOffsetMinutes: 120,
    text: '',
    mealName: 'Rijst',
    portion: 'normal',
    scanId: null,
    groups: [],
    doubtfulGroups: [],
    foodIds: [],
  },
  {
    id: 'meal-unknown',
    type: 'meal',
    at: 1_780_060_000_000,
    mealId: 'meal-1780060000000',
    answers: {},
    utcOffsetMinutes: 120,
    text: '',
    mealName: 'Lunch at work',
    portion: 'normal',
    scanId: null,
    groups: null,
    doubtfulGroups: [],
    foodIds: [],
  },
  {
    id: 'symptom-rated',
    type: 'symptom',
    symptomTags: [],
    at: 1_780_070_000_000,
    utcOffsetMinutes: 120,
    text: 'Na de soep',
    bloating: 10,
    pain: 3,
    gas: 5,
    urgency: 1,
    stoolForm: 6,
  },
  {
    id: 'symptom-fine',
    type: 'symptom',
    symptomTags: [],
    at: 1_780_110_000_000,
    utcOffsetMinutes: 0,
    text: '',
    bloating: 0,
    pain: 0,
    gas: 0,
    urgency: 0,
    stoolForm: null,
  },
  {
    id: 'symptom-stool-only',
    type: 'symptom',
    symptomTags: [],
    at: 1_780_120_000_000,
    utcOffsetMinutes: 345,
    text: '',
    bloating: null,
    pain: null,
    gas: null,
    urgency: null,
    stoolForm: 1,
  },
  {
    id: 'stress',
    type: 'stress',
    at: 1_780_190_000_000,
    utcOffsetMinutes: -210,
    text: 'Deadline',
    stressLevel: 8,
  },
  {
    id: 'note',
    type: 'note',
    remedy: null,
    at: 1_780_300_000_123,
    utcOffsetMinutes: 420,
    text: TEXT,
    tags: [],
  },
];

export const dishes = [
  { mealName: 'Crème brûlée', answers: { fructose: true } },
  { mealName: 'Lunch at work', answers: {} },
  { mealName: 'Rijst', answers: NO_FODMAPS },
];

export const exportedSettings = { language: 'nl' };

export const settings = {
  ...exportedSettings,
  disclaimerAcceptedAt: 1_779_999_000_000,
  onboardedAt: 1_779_999_100_000,
  lastExportAt: 1_780_400_000_000,
  aiAgreedAt: 1_780_000_140_000,
  followUpDismissedDay: 20_603,
  account: { userId: '7d1c1c0e-4b0a-4f57-9a53-2f3f6f1d0a11', email: 'anna@example.com' },
  localBilling: { trialEndsAt: 1_780_604_800_000, trialIsOver: false, subscribed: false, fault: null },
  lastEntitlement: {
    entitlement: { premium: true, trialEndsAt: 1_780_604_800_000, source: 'local' },
    checkedAt: 1_780_000_130_000,
  },
};

export const exportedAt = 1_780_400_000_000;
