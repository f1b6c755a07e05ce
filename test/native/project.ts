import {execFileSync} from 'node:child_process';
import {readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';

export const readText = (path: string) => readFileSync(path, 'utf8');

export function filesIn(folder: string, pattern: RegExp) {
  return readdirSync(folder, {recursive: true})
    .filter(path => pattern.test(path))
    .map(path => join(folder, path));
}

/** Asks the tool that Gradle and CocoaPods ask which libraries are linked. */
export function autolink(
  command: 'react-native-config' | 'resolve',
  platform: 'android' | 'apple',
) {
  const tool = require.resolve('expo/bin/autolinking');
  return JSON.parse(
    execFileSync(
      process.execPath,
      [tool, command, '--json', '--platform', platform],
      {encoding: 'utf8'},
    ),
  );
}
