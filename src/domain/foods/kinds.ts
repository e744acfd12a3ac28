/** `either` goes with what is beside it: a pie, a sauce, lemon. */
export type Taste = 'savoury' | 'sweet' | 'either';

/** The place of a food in a meal. */
export type Course = 'main' | 'staple' | 'drink' | 'seasoning';

/** What a food is. Labels read all free foods of a kind alike, and the diary gives each kind an icon. */
export const KINDS = {
  /** Any other dish, and a name that is not understood. */
  meal: { course: 'main', taste: 'savoury' },
  soup: { course: 'main', taste: 'savoury' },
  pizza: { course: 'main', taste: 'savoury' },
  fastFood: { course: 'main', taste: 'savoury' },
  salad: { course: 'main', taste: 'savoury' },
  meat: { course: 'main', taste: 'savoury' },
  fish: { course: 'main', taste: 'savoury' },
  tofu: { course: 'main', taste: 'savoury' },
  vegetable: { course: 'main', taste: 'savoury' },
  potato: { course: 'main', taste: 'savoury' },
  pulse: { course: 'main', taste: 'savoury' },
  cheese: { course: 'main', taste: 'savoury' },
  egg: { course: 'main', taste: 'either' },
  nut: { course: 'main', taste: 'either' },
  snack: { course: 'main', taste: 'either' },
  dairy: { course: 'main', taste: 'sweet' },
  fruit: { course: 'main', taste: 'sweet' },
  cereal: { course: 'main', taste: 'sweet' },
  cake: { course: 'main', taste: 'sweet' },
  biscuit: { course: 'main', taste: 'sweet' },
  cocoa: { course: 'main', taste: 'sweet' },
  sweet: { course: 'main', taste: 'sweet' },
  iceCream: { course: 'main', taste: 'sweet' },

  bread: { course: 'staple', taste: 'either' },
  grain: { course: 'staple', taste: 'either' },
  /** A dish of rice. Rice itself is a grain. */
  rice: { course: 'staple', taste: 'savoury' },
  pasta: { course: 'staple', taste: 'savoury' },
  noodles: { course: 'staple', taste: 'savoury' },

  water: { course: 'drink', taste: 'either' },
  plantMilk: { course: 'drink', taste: 'either' },
  coffee: { course: 'drink', taste: 'sweet' },
  tea: { course: 'drink', taste: 'sweet' },
  beer: { course: 'drink', taste: 'sweet' },
  wine: { course: 'drink', taste: 'sweet' },
  spirit: { course: 'drink', taste: 'sweet' },
  drink: { course: 'drink', taste: 'sweet' },

  sauce: { course: 'seasoning', taste: 'savoury' },
  soySauce: { course: 'seasoning', taste: 'savoury' },
  herb: { course: 'seasoning', taste: 'savoury' },
  spice: { course: 'seasoning', taste: 'either' },
  salt: { course: 'seasoning', taste: 'either' },
  vinegar: { course: 'seasoning', taste: 'either' },
  oil: { course: 'seasoning', taste: 'either' },
  butter: { course: 'seasoning', taste: 'either' },
  flour: { course: 'seasoning', taste: 'either' },
  additive: { course: 'seasoning', taste: 'either' },
  spread: { course: 'seasoning', taste: 'sweet' },
  sugar: { course: 'seasoning', taste: 'sweet' },
  sweetener: { course: 'seasoning', taste: 'sweet' },
} as const satisfies Record<string, { course: Course; taste: Taste }>;

export type FoodKind = keyof typeof KINDS;
