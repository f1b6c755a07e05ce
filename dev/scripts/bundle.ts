// Builds each platform's release bundle as its native build does, then compiles it to Hermes bytecode.
import {execFileSync} from 'node:child_process';
import {mkdirSync, statSync} from 'node:fs';
import {dirname, join} from 'node:path';

const COMPILERS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};
const hermesc = join(
  dirname(require.resolve('hermes-compiler/package.json')),
  'hermesc',
  COMPILERS[process.platform] ?? 'linux64-bin/hermesc',
);

for (const platform of ['ios', 'android']) {
  const folder = join('build', platform);
  const bundle = join(folder, 'index.js');
  const bytecode = join(folder, 'index.hbc');
  const options = [
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundle}`,
    `--assets-dest=${folder}`,
  ];

  mkdirSync(folder, {recursive: true});
  execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'export:embed', ...options],
    {
      stdio: 'inherit',
      env: {...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1'},
    },
  );
  execFileSync(
    hermesc,
    ['-O', '-w', '-emit-binary', '-out', bytecode, bundle],
    {stdio: 'inherit'},
  );
  console.log(`${bytecode}: ${(statSync(bytecode).size / 1e6).toFixed(1)} MB`);
}
