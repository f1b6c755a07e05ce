import {readConfig} from './config';
import {createApp} from './createApp';
import {runCommand} from './runCommand';

runCommand(async () => {
  const config = readConfig(process.env);
  const app = await createApp(config);
  await app.enableShutdownHooks().listen(config.port);
});
