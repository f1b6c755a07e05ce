import {attempt} from 'es-toolkit/util';

const SCHEME = 'loudyears://';

export type LinkTarget =
  | {screen: 'concert'; concertId: string}
  | {screen: 'festival'; festivalId: string}
  | {screen: 'add' | 'import' | 'widgets'};

/** Opens the app wherever it was. */
export const APP_LINK = SCHEME;
export const ADD_LINK = `${SCHEME}add`;
export const UNLOCK_WIDGETS_LINK = `${SCHEME}widgets`;

/** The link with which expo-sharing announces that something was shared to the app. */
const SHARE_LINK = `${SCHEME}expo-sharing`;

export function linkTo(screen: 'concert' | 'festival', id: string): string {
  return `${SCHEME}${screen}/${encodeURIComponent(id)}`;
}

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
  const [screen, encodedId = ''] = url.slice(SCHEME.length).split(/[/?#]/);
  const [, id] = attempt(() => decodeURIComponent(encodedId));
  if (screen === 'concert' && id) {
    return {screen, concertId: id};
  }
  if (screen === 'festival' && id) {
    return {screen, festivalId: id};
  }
  return screen === 'add' || screen === 'widgets' ? {screen} : null;
}
