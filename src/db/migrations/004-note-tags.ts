export const noteTags = `
  ALTER TABLE entries ADD COLUMN tags TEXT;
  UPDATE entries SET tags = '[]' WHERE type = 'note';
`;
