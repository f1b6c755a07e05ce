import type {ScreensOf} from '../../navigation/routes';

export type ShareRoutes = {};

export const shareScreens: ScreensOf<ShareRoutes> = {};
