import type { ViewProps } from 'react-native';

export type Facing = 'front' | 'back';

export interface Still {
  /** A JPEG in a phone's cache, which may only be tagged with its orientation, or a blob address in a browser. */
  uri: string;
  widthPx: number;
  heightPx: number;
  discard(): void;
}

export interface TakeOptions {
  /** The video's name among the private files, without the extension, which is the camera's choice. */
  stem: string;
  maxBytes: number;
  /** Asked at the last moment before it starts, since a camera takes a while to. */
  isWanted(): boolean;
  /** Called once, when there is proof that video is being written, with how long ago its first frame was. */
  onBegan(agoMs: number): void;
}

export interface TakeResult {
  /** Null if nothing was captured. */
  name: string | null;
  /** It ended because there was no more room. */
  full: boolean;
  /** How much the preview was enlarged at the end, where that does not reach the video. */
  digitalZoom?: number;
}

/** One video in the making. */
export interface Take {
  /** A phone ignores it before `onBegan`. */
  stop(): void;
  /** Settles however it ends. Rejects if a video was made but could not be moved among the private files. */
  ended: Promise<TakeResult>;
}

/** A camera that is open and ready. */
export interface CameraHandle {
  /** Null where the system does not say. */
  hasTorch: boolean | null;
  canTakeStill: boolean;
  canRecord: boolean;
  takeStill(): Promise<Still>;
  record(options: TakeOptions): Take;
}

export interface CameraProps {
  facing: Facing;
  /** One of `listCameras`, which overrides `facing`. */
  cameraId?: string;
  /** A phone's camera does one or the other, and reopens to change. */
  mode: 'picture' | 'video';
  /** Only with the microphone's permission. */
  sound: boolean;
  /** It stays dark until the camera is ready, and in the background. */
  torch: boolean;
  /** From 0 to 1. */
  zoom: number;
  /** Called with null when the camera closes. */
  onReady(camera: CameraHandle | null): void;
  onError(): void;
  style?: ViewProps['style'];
}

export type Permission = 'granted' | 'denied' | 'unavailable';

export interface CameraAccess {
  /** Prompts if it must and may. Never rejects. */
  ask(device: 'camera' | 'microphone'): Promise<Permission>;
  /** Never prompts. */
  isGranted(): Promise<boolean>;
  /** Null in a browser, whose settings a page cannot open. */
  openSettings: (() => void) | null;
  /** The cameras to choose from. A phone picks its own, and lists none. */
  listCameras(): Promise<{ id: string; name: string }[]>;
}
