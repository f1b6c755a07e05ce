import type {ScreensOf} from '../../navigation/routes';

export type StatsRoutes = {};

export const statsScreens: ScreensOf<StatsRoutes> = {};
