const SCHEME = 'loudyears://';

export type LinkTarget =
  {screen: 'concert'; concertId: string} | {screen: 'add'} | {screen: 'import'};

/** The link with which expo-sharing announces that something was shared to the app. */
const SHARE_LINK = `${SCHEME}expo-sharing`;

export function isFileLink(url: string): boolean {
  return /^(?:file|content):\/\//.test(url);
}

/** Where one of the app's own links, or a file from another app, leads. Null for any other address. */
export function targetOfLink(url: string): LinkTarget | null {
  if (isFileLink(url) || url.startsWith(SHARE_LINK)) {
    return {screen: 'import'};
  }
  if (!url.startsWith(SCHEME)) {
    return null;
  }
  const [screen, id] = url.slice(SCHEME.length).split(/[/?#]/);
  if (screen === 'concert' && id) {
    return {screen, concertId: id};
  }
  return screen === 'add' ? {screen} : null;
}
