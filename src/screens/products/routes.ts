import { ScanHistoryScreen } from './ScanHistoryScreen';

export const productRoutes = { ScanHistory: ScanHistoryScreen };
