import { EntryScreen } from './EntryScreen';

export const diaryRoutes = { Entry: EntryScreen };
