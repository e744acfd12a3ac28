/** Whether a photo showed the whole list, and a way to find the AI advice for a text. */
export const photographedParts = `
  ALTER TABLE scans ADD COLUMN photoShows TEXT;
  ALTER TABLE taughtProducts ADD COLUMN photoShows TEXT;
  CREATE INDEX advisedScans ON scans (ingredientsText) WHERE aiResult IS NOT NULL;
`;
