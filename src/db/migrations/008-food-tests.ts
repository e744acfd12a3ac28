export const foodTests = `
  CREATE TABLE foodTests (
    id TEXT PRIMARY KEY,
    foodId TEXT NOT NULL,
    startedAt INTEGER NOT NULL,
    utcOffsetMinutes INTEGER NOT NULL,
    firstDay INTEGER NOT NULL,
    daysKept TEXT NOT NULL,
    portionMealIds TEXT NOT NULL,
    passedOver TEXT NOT NULL,
    ending TEXT
  ) STRICT;
`;
