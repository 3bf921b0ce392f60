import { useSyncExternalStore } from 'react';
import { Dimensions, Platform, type ScaledSize } from 'react-native';

const areaOf = ({ width, height }: ScaledSize) => width * height;

/** iOS interrupts the camera of an app that shares the screen. expo-camera reports it ready all the same. */
export const splitViewStopsCamera = (): boolean =>
  Platform.OS === 'ios' && areaOf(Dimensions.get('window')) < 0.99 * areaOf(Dimensions.get('screen'));

function subscribe(listener: () => void): () => void {
  const subscription = Dimensions.addEventListener('change', listener);
  return () => subscription.remove();
}

export const useSplitViewStopsCamera = (): boolean => useSyncExternalStore(subscribe, splitViewStopsCamera);
