import { readConfig } from './config';
import { runCommand } from './runCommand';
import { startServer } from './server';

runCommand(async () => {
  const config = readConfig(process.env, process.argv.includes('--development'));
  const server = await startServer(config);
  // A signal to the whole process group comes twice, since npm passes its own on.
  let stopped: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => void (stopped ??= server.stop()));

  console.log(`Listening on ${server.url} (${config.development ? 'development' : 'production'})`);
  if (!config.model) console.log('MODEL_URL is not set, so AI analysis answers 503. See docs/server.md.');
});
