/** Whether the user said that a food was made at home, or bought. */
export const homemadeMeals = `
  ALTER TABLE entries ADD COLUMN isHomemade INTEGER;
`;
