import type { RefObject } from 'react';
import type { HostInstance } from 'react-native';

/** Takes the focus to a screen whenever it comes to the front. A phone does that itself. */
export function useScreenFocus(_screen: RefObject<HostInstance | null>): void {}

/** Gives the focus back, on unmounting, to what had it before. A phone does that itself. */
export function useFocusReturn(): void {}
