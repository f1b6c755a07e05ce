import {
  CommonActions,
  type NavigationAction,
  type NavigationState,
} from '@react-navigation/native';
import type {StackRoutes} from '../../navigation/routes';

/** Ends an import on this screen and drops its steps, so that Back returns to where the import began. */
export function endImportOn<Name extends keyof StackRoutes>(
  name: Name,
  params: StackRoutes[Name],
): (state: NavigationState) => NavigationAction {
  return state => {
    const before = state.routes.slice(
      0,
      state.routes.map(route => route.name).lastIndexOf('Import'),
    );
    const routes = [
      ...before,
      {key: `${name} after ${state.routes.at(-1)?.key}`, name, params},
    ];
    return CommonActions.reset({...state, routes, index: routes.length - 1});
  };
}
