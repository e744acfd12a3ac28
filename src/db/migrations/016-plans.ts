export const plans = `
  CREATE TABLE plans (
    id TEXT PRIMARY KEY,
    startedAt INTEGER NOT NULL,
    firstDay INTEGER NOT NULL,
    weeks INTEGER NOT NULL,
    setAside TEXT NOT NULL,
    pauses TEXT NOT NULL,
    warnedOfLength INTEGER NOT NULL,
    testingFrom INTEGER,
    skipped TEXT NOT NULL,
    "end" TEXT
  ) STRICT;
`;
