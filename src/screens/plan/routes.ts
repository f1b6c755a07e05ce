import type {ScreensOf} from '../../navigation/routes';

export type PlanRoutes = {};

export const planScreens: ScreensOf<PlanRoutes> = {};
