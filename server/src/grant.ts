import { credentialsSchema } from '../../src/domain/api/schemas';
import { grantPremium } from './accounts/entitlements';
import { readDatabaseConfig } from './config';
import { openDatabase } from './db/openDatabase';
import { runCommand } from './runCommand';
import { DAY } from './time';

const USAGE = 'Usage: npm run grant --workspace server -- EMAIL DAYS|forever|revoke';

function grantOf(term: string): { until: number | null; words: string } {
  if (term === 'revoke') return { until: null, words: 'has no grant' };
  if (term === 'forever') return { until: Number.MAX_SAFE_INTEGER, words: 'has premium with no end date' };
  if (!/^[1-9]\d{0,4}$/.test(term)) throw new Error(USAGE);
  const until = Date.now() + Number(term) * DAY;
  return { until, words: `has premium until ${new Date(until).toISOString()}` };
}

runCommand(async () => {
  const [address, term = ''] = process.argv.slice(2);
  const { data: email } = credentialsSchema.shape.email.safeParse(address);
  if (!email) throw new Error(USAGE);
  const { until, words } = grantOf(term);

  const db = await openDatabase(readDatabaseConfig(process.env));
  const found = await grantPremium(db, email, until).finally(() => db.destroy());
  if (!found) throw new Error(`No account has the address ${email}.`);
  console.log(`${email} ${words}.`);
});
