import { PixelRatio } from 'react-native';

import type { Drawing } from '@/device/drawing/drawing';
import type { Size } from '@/optics/geometry';
import type { Preset } from '@/stimulus/specs';

import { WHOLE } from '../chart/layout';
import { markedDrawing } from '../chart/paint';
import type { AmslerPreset } from '../preset';

/** Beside a recording: which chart it was, blank and whole. */
export const still = (preset: Preset, size: Size): Drawing =>
  markedDrawing({ ...(preset as AmslerPreset), id: 'blank', strokes: [], shown: [WHOLE] }, size, PixelRatio.get());
