import {resolve} from 'node:path';
import {ArtistsRepository} from './artists/artists.repository';
import {loadArtistFile} from './artists/loadArtistFile';
import {readConfig} from './config';
import {Database} from './database';
import {runCommand} from './runCommand';

runCommand(async () => {
  const [file] = process.argv.slice(2);
  if (!file) {
    throw new Error('Usage: npm run load-artists -w server -- FILE');
  }
  // npm runs a workspace's script in its folder, and says here where the command was typed.
  const path = resolve(process.env.INIT_CWD ?? '', file);
  const database = new Database(readConfig(process.env).databaseUrl);
  const {loaded, tooLong} = await loadArtistFile(
    new ArtistsRepository(database),
    path,
  );
  await database.close();
  console.log(`Loaded ${loaded} names, and left out ${tooLong} as too long.`);
});
