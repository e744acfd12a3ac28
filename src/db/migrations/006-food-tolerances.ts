export const foodTolerances = `
  CREATE TABLE foodTolerances (
    foodId TEXT PRIMARY KEY,
    level TEXT NOT NULL,
    updatedAt INTEGER NOT NULL
  ) STRICT;
`;
