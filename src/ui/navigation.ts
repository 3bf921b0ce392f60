import { useNavigation, useRoute } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

/** A tool or an area, as Home and the navigator know it before its code has loaded. */
export interface Entry {
  /** Names its first route, its link, and its section of the catalogues, which holds `name` and `summary`. */
  id: string;
  Picture: ComponentType;
  /** Its other routes. No link leads to them. A stage covers the whole screen and has no back swipe. */
  routes?: Record<string, 'page' | 'stage'>;
}

/** Screens by route name. */
export type Screens = Record<string, ComponentType>;

export const useNavigator = (): NativeStackNavigationProp<Record<string, object | undefined>> => useNavigation();

/** The current route's parameters. Those of a linked route are text from outside, and must be checked. */
export function useParams<T extends object>(): T {
  return (useRoute().params ?? NO_PARAMS) as T;
}

const NO_PARAMS = {};
