import which from 'which';

export function chromiumPath(): string {
  return process.env.CHROMIUM_PATH ?? which.sync('chromium');
}
