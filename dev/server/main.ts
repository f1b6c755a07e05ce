// The server for `npm run dev`: it prepares its own database, and lets the preview call it from a browser.
import {readConfig} from '../../server/src/config';
import {createApp} from '../../server/src/createApp';
import {ensureLocalDatabase, migrate} from './databases';

const LOCAL_ORIGINS = /^http:\/\/(localhost|127\.0\.0\.1):\d+$/;

async function start(): Promise<void> {
  const url =
    process.env.DATABASE_URL || (await ensureLocalDatabase('loud_years_dev'));
  await migrate(url);

  const config = readConfig({...process.env, DATABASE_URL: url});
  const app = await createApp(config, {
    cors: {origin: LOCAL_ORIGINS},
    logger: ['warn', 'error'],
  });
  await app.enableShutdownHooks().listen(config.port, '127.0.0.1');
  console.log(`Sync server: ${await app.getUrl()}`);
}

start().catch(({code, message}: NodeJS.ErrnoException) => {
  const reason = /ECONNREFUSED|ENOENT/.test(`${code} ${message}`)
    ? 'PostgreSQL is not running'
    : message.split('\n')[0];
  console.log(`No sync server (${reason}). The rest of the app still works.`);
});
