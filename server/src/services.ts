import type { Config } from './config';
import type { Database } from './db/tables';

/** All that a request's handler reaches outside itself. */
export interface Services {
  config: Config;
  db: Database;
  now: () => number;
  log: (line: string) => void;
  /** Has the model loaded, however long that takes. */
  wakeModel: () => void;
}
