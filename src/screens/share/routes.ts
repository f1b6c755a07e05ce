import type {CardRequest} from '../../domain/sharing/content';
import type {ScreensOf} from '../../navigation/routes';
import {CardEditorScreen} from './CardEditorScreen';
import {StubScreen} from './StubScreen';

export type ShareRoutes = {
  CardEditor: CardRequest;
  /** The editor, in the style that the show last had. */
  Stub: {concertId: string};
};

export const shareScreens: ScreensOf<ShareRoutes> = {
  CardEditor: () => CardEditorScreen,
  Stub: () => StubScreen,
};
