/**
 * What 2.0.0 stored in phone.db.gz (version 9) and wrote to export.json (version 2). Those files never
 * change. A migration that reshapes a row changes only what is expected of it here.
 */
const TEXT = 'Crème "brûlée", 100% <b>zoet</b>\n🧅 \\ _%';
const NO_LIST = {
  productName: null,
  ingredientsText: '',
  textWasCut: false,
  photoShows: null,
  servings: null,
  aiResult: null,
};

export const tolerances = [
  { group: 'fructans', level: 'limited', updatedAt: 1_790_000_000_001 },
  { group: 'lactose', level: 'avoid', updatedAt: 1_790_000_000_002 },
];

export const foodTolerances = [
  { foodId: 'garlic', level: 'avoid', updatedAt: 1_790_000_000_003 },
  { foodId: 'onion', level: 'avoid', updatedAt: 1_790_000_000_003 },
  { foodId: 'wheat', level: 'tolerates', updatedAt: 1_790_000_000_004 },
];

export const scans = [
  {
    id: 'scan-looked-up',
    createdAt: 1_790_000_100_000,
    source: 'barcode',
    status: 'ready',
    barcode: '09520001000010',
    productName: 'Tomatensoep',
    ingredientsText: 'tomaat 80%, ui, knoflook, zout',
    textWasCut: false,
    photoShows: null,
    servings: null,
    aiResult: {
      verdict: 'caution',
      summary: TEXT,
      perIngredient: [{ token: 'ui', group: 'fructans', note: 'Bevat fructanen.' }],
      createdAt: 1_790_000_150_000,
    },
  },
  {
    id: 'scan-photographed',
    createdAt: 1_790_000_200_000,
    source: 'ocr',
    status: 'ready',
    barcode: '09521234567899',
    productName: '007',
    ingredientsText: 'melk, suiker, échalote',
    textWasCut: true,
    photoShows: null,
    servings: null,
    aiResult: null,
  },
  {
    id: 'scan-typed',
    createdAt: 1_790_000_300_000,
    source: 'manual',
    status: 'ready',
    barcode: null,
    productName: 'Havermoutpap',
    ingredientsText: '200 g havermout\n400 ml water',
    textWasCut: false,
    photoShows: null,
    servings: null,
    aiResult: null,
  },
  {
    id: 'scan-pending',
    createdAt: 1_790_000_400_000,
    source: 'barcode',
    status: 'pending',
    barcode: '09520002000019',
    ...NO_LIST,
  },
];

export const taughtProducts = [
  {
    barcode: '09521234567899',
    productName: '007',
    ingredientsText: 'melk, suiker, échalote',
    textWasCut: true,
    photoShows: null,
    source: 'ocr',
    confirmedAt: 1_790_000_200_000,
  },
];

/** A product with a barcode, and the typed one. */
export const stars = [{ productKey: '09521234567899' }, { productKey: 'c0d083ad890215f9' }];

const TYPED_MEAL = {
  type: 'meal',
  utcOffsetMinutes: 120,
  text: '',
  answers: {},
  portion: 'normal',
  isHomemade: null,
  scanId: null,
  groups: null,
  doubtfulGroups: [],
  foodIds: [],
};
const BREAKFAST = { ...TYPED_MEAL, at: 1_790_056_800_000, mealId: 'breakfast' };
const CURRY = { 'onion-garlic': false, 'other-fructans': true, fatty: true, spicy: true };

export const entries = [
  { ...BREAKFAST, id: 'food-bread', mealName: 'Brood met kaas' },
  { ...BREAKFAST, id: 'food-coffee', mealName: 'Koffie', answers: { coffee: true, lactose: false } },
  { ...BREAKFAST, id: 'food-medicine', mealName: 'Imodium' },
  {
    ...TYPED_MEAL,
    id: 'meal-linked',
    at: 1_790_071_200_000,
    mealId: 'lunch',
    text: TEXT,
    mealName: 'Tomatensoep',
    portion: 'large',
    isHomemade: null,
    scanId: 'scan-looked-up',
    groups: ['fructans', 'lactose'],
    doubtfulGroups: ['lactose'],
    foodIds: ['onion', 'garlic', 'cream'],
  },
  {
    ...TYPED_MEAL,
    id: 'meal-curry',
    at: 1_790_092_800_000,
    mealId: 'dinner',
    mealName: 'Curry',
    answers: CURRY,
  },
  {
    id: 'symptom-rated',
    type: 'symptom',
    symptomTags: [],
    at: 1_790_103_600_000,
    utcOffsetMinutes: 120,
    text: 'Na de curry',
    bloating: 10,
    pain: 3,
    gas: 5,
    urgency: 1,
    stoolForm: 6,
  },
  {
    id: 'symptom-stool-only',
    type: 'symptom',
    symptomTags: [],
    at: 1_790_143_200_000,
    utcOffsetMinutes: 345,
    text: '',
    bloating: null,
    pain: null,
    gas: null,
    urgency: null,
    stoolForm: 1,
  },
  { id: 'stress', type: 'stress', at: 1_790_160_000_000, utcOffsetMinutes: -210, text: '', stressLevel: 8 },
  {
    id: 'note-tagged',
    type: 'note',
    remedy: null,
    at: 1_790_240_000_123,
    utcOffsetMinutes: 120,
    text: TEXT,
    tags: ['poor-sleep', 'period', 'medication', 'diet-change'],
  },
  {
    ...TYPED_MEAL,
    id: 'portion-small',
    at: 1_790_676_000_000,
    mealId: 'portion',
    mealName: 'Melk',
    portion: 'small',
    isHomemade: null,
    groups: ['lactose'],
    foodIds: ['milk'],
  },
];

export const dishes = [
  { mealName: 'Curry', answers: CURRY },
  { mealName: 'Koffie', answers: { coffee: true, lactose: false } },
];

export const foodTests = [
  {
    id: 'test-over',
    foodId: 'milk',
    amounts: {},
    startedAt: 1_790_330_000_000,
    utcOffsetMinutes: 120,
    firstDay: 20_721,
    daysKept: [20_721, 20_723],
    portionMealIds: ['portion', 'deleted'],
    passedOver: ['travel'],
    ending: 'symptoms',
  },
  {
    id: 'test-running',
    foodId: 'onion',
    amounts: {},
    startedAt: 1_791_000_000_000,
    utcOffsetMinutes: 120,
    firstDay: 20_729,
    daysKept: [],
    portionMealIds: [],
    passedOver: [],
    ending: null,
  },
];

export const exportedSettings = { language: 'nl', summaryOmitsNotes: true, hiddenTags: ['period'] };

export const settings = {
  ...exportedSettings,
  disclaimerAcceptedAt: 1_789_999_000_000,
  onboardedAt: 1_789_999_100_000,
  lastExportAt: 1_791_100_000_000,
  aiAgreedAt: 1_790_000_140_000,
  warnedAboutTests: true,
  followUpDismissedDay: 20_718,
  reviewDismissedDay: 20_719,
  passedDishes: ['nasi goreng'],
  reminders: { isOn: true, minutes: [660, 1260] },
  account: { userId: '7d1c1c0e-4b0a-4f57-9a53-2f3f6f1d0a11', email: 'anna@example.com' },
  signedOutEmails: ['bram@example.com'],
  localBilling: { trialEndsAt: 1_790_604_800_000, trialIsOver: true, subscribed: true, fault: null },
  lastEntitlement: {
    entitlement: { premium: true, trialEndsAt: null, source: 'local' },
    checkedAt: 1_791_000_130_000,
  },
};

export const exportedAt = 1_791_100_000_000;
