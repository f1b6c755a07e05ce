import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {join} from 'node:path';
import {createInterface} from 'node:readline';
import {makeScratchDatabase, SERVER_FOLDER} from './databases';

export interface ScratchServer {
  url: string;
  databaseUrl: string;
  /** Also drops the database. */
  stop(): Promise<void>;
}

/** The real server in a process of its own, on a new database and, unless `settings` has a PORT, a free port. */
export async function startScratchServer(
  settings: Record<string, string> = {},
): Promise<ScratchServer> {
  const database = await makeScratchDatabase();
  const server = spawn(
    process.execPath,
    ['--require', 'tsx/cjs', join(__dirname, 'main.ts')],
    {
      cwd: SERVER_FOLDER,
      env: {
        ...process.env,
        PORT: '0',
        JOINS_PER_MINUTE: '10000',
        ...settings,
        DATABASE_URL: database.url,
      },
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  );
  const closed = once(server, 'close');
  const stop = async (): Promise<void> => {
    server.kill();
    await closed;
    await database.drop();
  };

  const [firstLine] = await Promise.race([
    once(createInterface(server.stdout), 'line'),
    closed,
  ]);
  const url = String(firstLine).match(/http:\S+/)?.[0];
  if (!url) {
    await stop();
    throw new Error(`The server did not start: ${firstLine}`);
  }
  return {url, databaseUrl: database.url, stop};
}
