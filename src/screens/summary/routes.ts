import { SummaryScreen } from './SummaryScreen';

export const summaryRoutes = { Summary: SummaryScreen };
