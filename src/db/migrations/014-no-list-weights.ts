/** A stored weight went stale with each change to the lexicon. History's filter reads the lists themselves. */
export const noListWeights = `
  DROP INDEX scansByTime;
  ALTER TABLE scans DROP COLUMN listWeight;
  CREATE INDEX scansByTime ON scans (createdAt, id, productKey, searchText);
  DELETE FROM settings WHERE key = 'scansWeighedBy';
`;
