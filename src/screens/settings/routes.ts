import type {ScreensOf} from '../../navigation/routes';

export type SettingsRoutes = {};

export const settingsScreens: ScreensOf<SettingsRoutes> = {};
