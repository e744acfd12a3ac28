import { readConfig } from './config';
import { runCommand } from './runCommand';
import { startServer } from './server';

runCommand(async () => {
  const config = readConfig(process.env, process.argv.includes('--development'));
  const server = await startServer(config);
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void server.stop());

  console.log(`Listening on ${server.url} (${config.development ? 'development' : 'production'})`);
  if (!config.model) console.log('MODEL_URL is not set, so AI analysis answers 503. See docs/server.md.');
});
