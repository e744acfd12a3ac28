import { deleteEverything } from '../../db/allData';
import { reclaimSpace } from '../../db/connection';
import { deleteTemporaryFiles } from '../../services/files/files';
import { forgetAccountAndPremium } from '../premium/accountRemoval';
import { replaceStoredData } from './replaceStoredData';

/** The database goes last: while it holds the settings, the user is still on the screen that can try again. */
export async function wipePhone(): Promise<void> {
  deleteTemporaryFiles();
  await forgetAccountAndPremium();
  await replaceStoredData(deleteEverything);
  // The rows are overwritten already. This only gives the space back, which a full disk can refuse.
  await reclaimSpace().catch(() => undefined);
}
