/** How many servings the user says that a recipe makes. */
export const servings = 'ALTER TABLE scans ADD COLUMN servings INTEGER;';
