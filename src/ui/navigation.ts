import { useNavigation, useRoute } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

/** The parameters of each route, which `routes/routes.ts` fills in. */
// eslint-disable-next-line @typescript-eslint/no-empty-object-type
export interface RouteParams {}

export type RouteName = keyof RouteParams;

/** The routes that open on just these parameters. */
export type RouteTaking<Params> = {
  [N in RouteName]: [RouteParams[N], Params] extends [Params, RouteParams[N]] ? N : never;
}[RouteName];

/** The pages that show one stored item. */
export type ItemRoute = RouteTaking<{ id: string }>;

/** The tools' first pages, which take any setting in their link. Each is named by its tool's id. */
export type SetUpRoute = {
  [N in RouteName]: string extends keyof NonNullable<RouteParams[N]>
    ? RouteParams[N] extends undefined
      ? never
      : N
    : never;
}[RouteName];

export type Navigator = NativeStackNavigationProp<{ [N in RouteName]: RouteParams[N] }>;

export type Screens = Partial<Record<RouteName, ComponentType>>;

/** A tool or an area, as Home knows it before its code has loaded. */
export interface Entry {
  /** Names its first route, and its section of the catalogues, which holds `name` and `summary`. */
  id: RouteName;
  Picture: ComponentType;
}

export const useNavigator = (): Navigator => useNavigation();

const NO_PARAMS = {};

/** The parameters of the current route, which is one of those named. */
export function useParams<N extends RouteName>(): NonNullable<RouteParams[N]> {
  return (useRoute().params ?? NO_PARAMS) as NonNullable<RouteParams[N]>;
}
