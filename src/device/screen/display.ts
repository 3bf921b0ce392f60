import { Dimensions } from 'react-native';

import type { Display } from './displayTypes';

export const display: Display = {
  nominalPxPerMm: 6.3,
  textScale: 1,
  desktop: false,

  screen() {
    const { width, height, scale } = Dimensions.get('screen');
    return { shortPx: Math.min(width, height), longPx: Math.max(width, height), ratio: scale };
  },

  hidesScreen: () => false,
  fullScreenSize: (window) => window,
  zoom: () => null,

  onChange(listener) {
    const subscription = Dimensions.addEventListener('change', () => listener(null));
    return () => subscription.remove();
  },
};
