import { DeleteDataScreen } from './DeleteDataScreen';
import { MedicalScreen } from './MedicalScreen';
import { PrivacyScreen } from './PrivacyScreen';
import { RestoreScreen } from './RestoreScreen';
import { TolerancesScreen } from './TolerancesScreen';

export const profileRoutes = {
  DeleteData: DeleteDataScreen,
  Medical: MedicalScreen,
  Privacy: PrivacyScreen,
  Restore: RestoreScreen,
  Tolerances: TolerancesScreen,
};
