import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { CameraPreview } from '@/capture/CameraPreview';
import type { Recorder } from '@/capture/recorder';

import type { Lamp } from './source';
import type { LightRun } from './useLight';

interface Props {
  recorder: Recorder;
  lamp: Lamp;
  light: LightRun;
  zoom?: number;
}

/** The camera's picture, filling its parent. It is all that has to render for the torch to switch. */
export function TorchPreview({ recorder, lamp, light, zoom }: Props): ReactNode {
  const torch = useStore(light.lit) && lamp.source === 'torch';
  return <CameraPreview recorder={recorder} torch={torch} zoom={zoom} style={StyleSheet.absoluteFill} />;
}
