export const scansAndProducts = `
  CREATE TABLE scans (
    id TEXT PRIMARY KEY,
    createdAt INTEGER NOT NULL,
    source TEXT NOT NULL,
    status TEXT NOT NULL,
    barcode TEXT,
    productName TEXT,
    ingredientsText TEXT NOT NULL,
    textWasCut INTEGER NOT NULL,
    aiResult TEXT,
    searchText TEXT NOT NULL
  ) STRICT;
  -- Holds the search text too, so that a search reads only the rows it finds.
  CREATE INDEX scansByTime ON scans (createdAt, id, searchText);
  CREATE INDEX pendingScans ON scans (createdAt) WHERE status = 'pending';
  CREATE INDEX scansByBarcode ON scans (barcode);

  CREATE TABLE taughtProducts (
    barcode TEXT PRIMARY KEY,
    productName TEXT,
    ingredientsText TEXT NOT NULL,
    textWasCut INTEGER NOT NULL,
    source TEXT NOT NULL,
    confirmedAt INTEGER NOT NULL
  ) STRICT;
`;
