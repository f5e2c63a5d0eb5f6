import { CommonActions, type NavigationState } from '@react-navigation/native';

import type { RootStackParams, RouteName } from './routes';

const BASE_ROUTE_NAMES: readonly string[] = ['Home', 'Gallery'] satisfies RouteName[];

/** Replaces the design flow's screens with one, so that Back returns to Home or the Gallery. */
export function createRestartAction<Name extends RouteName>(
  name: Name,
  params: RootStackParams[Name],
) {
  return (state: NavigationState) => {
    const baseRoutes = state.routes
      .filter(route => BASE_ROUTE_NAMES.includes(route.name))
      .map(route => ({ key: route.key, name: route.name }));
    return CommonActions.reset({
      index: baseRoutes.length,
      routes: [...baseRoutes, { name, params }],
    });
  };
}
