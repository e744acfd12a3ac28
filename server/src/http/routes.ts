import { Hono } from 'hono';
import { languageDetector } from 'hono/language';
import { analysisRequestSchema, credentialsSchema, entitlementSchema } from '../../../src/domain/api/schemas';
import { checkCredentials, createAccount, deleteAccount } from '../accounts/accounts';
import { entitlementOf, recordReport } from '../accounts/entitlements';
import { analysesBy, analysisAttemptsBy, spend, spendOnSuccess } from '../accounts/limits';
import { endSession, startSession } from '../accounts/sessions';
import { askModel } from '../model/askModel';
import { Refusal } from '../refusal';
import type { Services } from '../services';
import { networkLimits } from './networkLimits';
import { bearerToken, readBody, signedInAccount, signInNeeded } from './request';

const acceptLanguage = languageDetector({
  supportedLanguages: ['en', 'nl'],
  fallbackLanguage: 'en',
  order: ['header'],
  caches: false,
});

export function routes(services: Services): Hono {
  const { config, db, now, wakeModel } = services;
  const { countSignIn, countRegistration } = networkLimits(services);
  const api = new Hono();

  api.get('/health', async (c) => {
    await db.selectFrom('accounts').select('id').limit(1).execute();
    return c.json({ status: 'ok', model: config.model !== null });
  });

  api.post('/auth/register', async (c) => {
    const credentials = await readBody(c, credentialsSchema);
    await countSignIn(c);
    const account = await countRegistration(c, () => createAccount(db, credentials, now()));
    return c.json(await startSession(db, account, now()), 201);
  });

  api.post('/auth/login', async (c) => {
    const credentials = await readBody(c, credentialsSchema);
    await countSignIn(c);
    const account = await checkCredentials(db, credentials, now());
    return c.json(await startSession(db, account, now()));
  });

  api.post('/auth/logout', async (c) => {
    await endSession(db, bearerToken(c));
    return c.body(null, 204);
  });

  api.put('/me/entitlement', async (c) => {
    const { id } = await signedInAccount(c, services);
    const account = await recordReport(db, id, await readBody(c, entitlementSchema), now());
    if (!account) throw signInNeeded();
    return c.json(entitlementOf(account, now(), config.development));
  });

  api.delete('/me', async (c) => {
    await deleteAccount(db, await signedInAccount(c, services));
    return c.body(null, 204);
  });

  api.post('/ai/analyse', acceptLanguage, async (c) => {
    const account = await signedInAccount(c, services);
    if (!entitlementOf(account, now(), config.development).premium) {
      throw new Refusal('notPremium', 'This server knows of no running subscription for this account.');
    }
    const { ingredientsText } = await readBody(c, analysisRequestSchema);
    const { model } = config;
    if (!model) throw new Refusal('noModel', 'This server has no model: MODEL_URL is not set.');
    const language = c.get('language') === 'nl' ? 'nl' : 'en';
    const analysis = await spendOnSuccess(db, analysesBy(account.id), now(), async () => {
      await spend(db, analysisAttemptsBy(account.id), now());
      return askModel(model, { ingredientsText, language, abandoned: c.req.raw.signal }, wakeModel);
    });
    return c.json(analysis);
  });

  return api;
}
