/** The weights are filled in after launch. */
export const listWeights = `
  ALTER TABLE scans ADD COLUMN listWeight INTEGER;
  DROP INDEX scansByTime;
  CREATE INDEX scansByTime ON scans (createdAt, id, productKey, listWeight, searchText);
`;
