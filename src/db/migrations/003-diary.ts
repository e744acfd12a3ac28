// scanId is no foreign key: a meal outlives its scan, and finds it again when a deletion is undone.
export const diary = `
  CREATE TABLE entries (
    id TEXT PRIMARY KEY,
    type TEXT NOT NULL,
    at INTEGER NOT NULL,
    utcOffsetMinutes INTEGER NOT NULL,
    day INTEGER NOT NULL,
    text TEXT NOT NULL,
    mealName TEXT,
    mealKey TEXT,
    portion TEXT,
    scanId TEXT,
    groups TEXT,
    doubtfulGroups TEXT,
    foodIds TEXT,
    bloating INTEGER,
    pain INTEGER,
    gas INTEGER,
    urgency INTEGER,
    stoolForm INTEGER,
    stressLevel INTEGER
  ) STRICT;
  CREATE INDEX entriesByDay ON entries (day, at);
  CREATE INDEX mealsByName ON entries (mealKey, at) WHERE mealKey IS NOT NULL;

  CREATE TABLE dishes (
    mealKey TEXT PRIMARY KEY,
    mealName TEXT NOT NULL,
    groups TEXT,
    doubtfulGroups TEXT NOT NULL,
    foodIds TEXT NOT NULL
  ) STRICT;
`;
