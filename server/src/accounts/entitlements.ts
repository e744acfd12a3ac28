import { TRIAL_DAYS, type Entitlement } from '../../../src/domain/api/schemas';
import type { Account, Database } from '../db/tables';
import { DAY } from '../time';

/** What the server itself holds true. Outside development, the app's word only starts the one trial. */
export function entitlementOf(account: Account, now: number, believesApp: boolean): Entitlement {
  const reported = account.reported_premium === 1;
  if ((account.granted_until ?? 0) > now) return { premium: true, trialEndsAt: null, source: 'operator' };
  if (believesApp) return { premium: reported, trialEndsAt: account.reported_trial_ends_at, source: 'app' };
  const trialEndsAt = account.trial_ends_at;
  return { premium: reported && (trialEndsAt ?? 0) > now, trialEndsAt, source: 'trial' };
}

export function recordReport(
  db: Database,
  accountId: string,
  report: Entitlement,
  now: number,
): Promise<Account | undefined> {
  return db
    .updateTable('accounts')
    .set(({ fn, val }) => ({
      reported_premium: Number(report.premium),
      reported_trial_ends_at: report.trialEndsAt,
      reported_source: report.source,
      trial_ends_at: report.premium ? fn.coalesce('trial_ends_at', val(now + TRIAL_DAYS * DAY)) : undefined,
    }))
    .where('id', '=', accountId)
    .returningAll()
    .executeTakeFirst();
}

/** Null takes a grant back. False when no account has that address. */
export async function grantPremium(db: Database, email: string, until: number | null): Promise<boolean> {
  const { numUpdatedRows } = await db
    .updateTable('accounts')
    .set({ granted_until: until })
    .where('email', '=', email)
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}
