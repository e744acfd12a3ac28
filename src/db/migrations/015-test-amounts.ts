export const testAmounts = `
  ALTER TABLE foodTests ADD COLUMN amounts TEXT NOT NULL DEFAULT '{}';
`;
