import type {ScreensOf} from '../../navigation/routes';

export type ImportRoutes = {};

export const importScreens: ScreensOf<ImportRoutes> = {};
