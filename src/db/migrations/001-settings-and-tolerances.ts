export const settingsAndTolerances = `
  CREATE TABLE settings (
    key TEXT PRIMARY KEY,
    value TEXT NOT NULL
  ) STRICT;

  CREATE TABLE tolerances (
    "group" TEXT PRIMARY KEY,
    level TEXT NOT NULL,
    updatedAt INTEGER NOT NULL
  ) STRICT;
`;
