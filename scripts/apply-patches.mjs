// Plain JavaScript without imports from packages: it also runs where only the server's are installed.
import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';

if (existsSync('node_modules/patch-package')) {
  process.exitCode =
    spawnSync('patch-package --error-on-fail', { shell: true, stdio: 'inherit' }).status ?? 1;
}
