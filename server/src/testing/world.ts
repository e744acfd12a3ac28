import { spawn, spawnSync, type ChildProcess, type SpawnSyncReturns } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { test } from 'node:test';
import { readConfig, type Config } from '../config';
import { startServer, type RunningServer } from '../server';
import { Caller } from './caller';
import { ENGINES, type Engine } from './databases';
import { startStandInModel, type StandInModel } from './standInModel';

const SERVER_FOLDER = join(__dirname, '../..');

/** An empty database, a stand-in model and a clock, with production servers started on them at will. */
export class World {
  now = Date.UTC(2030, 0, 1, 12);
  readonly logs: string[] = [];
  readonly processes: ChildProcess[] = [];

  private constructor(
    readonly model: StandInModel,
    readonly environment: Record<string, string>,
    private readonly cleanUps: (() => Promise<unknown>)[],
  ) {}

  static async create(engine: Engine): Promise<World> {
    const [database, model] = await Promise.all([engine.create(), startStandInModel()]);
    const environment = { ...database.environment, PORT: '0', TRUSTED_PROXIES: '1', MODEL_URL: model.url };
    return new World(model, environment, [database.remove, model.stop]);
  }

  async start(overrides: Partial<Config> = {}): Promise<RunningServer & { app: Caller }> {
    const config = { ...readConfig(this.environment, false), ...overrides };
    const server = await startServer(config, { now: () => this.now, log: (line) => this.logs.push(line) });
    this.cleanUps.push(server.stop);
    return { ...server, app: new Caller(server.url) };
  }

  /** Runs the documented start command as a process of its own, on the real clock, and gives its address. */
  async spawn(): Promise<string> {
    const child = spawn('npm', ['start', '--silent', '--no-update-notifier'], {
      cwd: SERVER_FOLDER,
      env: { ...this.environment, NODE_ENV: 'production', PATH: process.env.PATH },
      stdio: ['ignore', 'pipe', 'inherit'],
      detached: true,
    });
    this.processes.push(child);
    const exit = once(child, 'exit');
    this.cleanUps.push(() => (child.kill(), exit));
    const [first] = await Promise.race([once(createInterface(child.stdout), 'line'), exit]);
    const [url] = /http:\S+/.exec(String(first)) ?? [];
    if (!url) throw new Error(`The server did not start: ${first}`);
    return url;
  }

  /** Stops the latest process dead. npm can't pass this signal on, so its whole group gets it. */
  crash(): void {
    const pid = this.processes.at(-1)?.pid;
    if (pid) process.kill(-pid, 'SIGKILL');
  }

  grant(...words: string[]): SpawnSyncReturns<string> {
    const options = {
      env: { ...this.environment, TRUSTED_PROXIES: '', NODE_ENV: 'production' },
      encoding: 'utf8',
    } as const;
    return spawnSync(
      process.execPath,
      ['--import', 'tsx', join(SERVER_FOLDER, 'src/grant.ts'), ...words],
      options,
    );
  }

  async end(): Promise<void> {
    for (const cleanUp of this.cleanUps.reverse()) await cleanUp();
  }
}

/** One test for each database engine at hand. */
export function serverTest(
  title: string,
  body: (world: World) => Promise<void>,
  engines: readonly Engine[] = ENGINES,
): void {
  for (const engine of engines) {
    test(`${title} (${engine.name})`, async () => {
      const world = await World.create(engine);
      await body(world).finally(() => world.end());
    });
  }
}

/** Every row of every table but the migrator's own. */
export async function allRows({ db }: RunningServer): Promise<Record<string, unknown>[]> {
  const tables = await db.introspection.getTables();
  const rows = tables.map(({ name }) =>
    db
      .selectFrom(name as 'accounts')
      .selectAll()
      .execute(),
  );
  return (await Promise.all(rows)).flat();
}
