export const remediesAndSymptomTags = `
  ALTER TABLE entries ADD COLUMN remedy TEXT;
  ALTER TABLE entries ADD COLUMN symptomTags TEXT;
  UPDATE entries SET symptomTags = '[]' WHERE type = 'symptom';
`;
