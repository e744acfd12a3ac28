import { spawnSync } from 'node:child_process';
import { cpSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { SERVED_FILES } from './servedFiles';

/** Not Expo's usual `public/`, which would be copied into the phone bundles too. */
const PUBLIC_FOLDER = '.expo/web-public';

/** Where `npm start` runs the server. */
export const LOCAL_BACKEND_URL = 'http://127.0.0.1:8787';

export function runExpo(command: string, settings: Record<string, string | undefined>): void {
  rmSync(PUBLIC_FOLDER, { recursive: true, force: true });
  for (const [served, source] of Object.entries(SERVED_FILES)) cpSync(source, join(PUBLIC_FOLDER, served));

  const env = {
    ...process.env,
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_PUBLIC_FOLDER: PUBLIC_FOLDER,
    ...settings,
  };
  const { status } = spawnSync(`npx expo ${command}`, { shell: true, stdio: 'inherit', env });
  if (status !== 0) process.exit(status ?? 1);
}
