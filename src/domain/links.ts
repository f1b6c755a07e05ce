const SCHEME = 'loudyears://';

export type LinkTarget =
  {screen: 'concert'; concertId: string} | {screen: 'add'};

/** Where one of the app's own links leads. Null for any other address. */
export function targetOfLink(url: string): LinkTarget | null {
  if (!url.startsWith(SCHEME)) {
    return null;
  }
  const [screen, id] = url.slice(SCHEME.length).split(/[/?#]/);
  if (screen === 'concert' && id) {
    return {screen, concertId: id};
  }
  return screen === 'add' ? {screen} : null;
}
