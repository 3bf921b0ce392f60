import type { CameraAccess } from './cameraTypes';

/** Older browsers reject these names. */
const isGranted = (name: 'camera' | 'microphone') =>
  navigator.permissions.query({ name }).then(
    ({ state }) => state === 'granted',
    () => false,
  );

export const cameraAccess: CameraAccess = {
  async ask(device) {
    try {
      if (await isGranted(device)) return 'granted';
      const stream = await navigator.mediaDevices.getUserMedia(device === 'camera' ? { video: true } : { audio: true });
      stream.getTracks().forEach((track) => track.stop());
      return 'granted';
    } catch (error) {
      // The rest: no such device, one in use, or a page on plain HTTP.
      return (error as Error).name === 'NotAllowedError' ? 'denied' : 'unavailable';
    }
  },
  isGranted: () => isGranted('camera'),
  openSettings: null,
  async listCameras() {
    const devices = (await navigator.mediaDevices?.enumerateDevices()) ?? [];
    return devices.flatMap(({ kind, deviceId, label }) =>
      kind === 'videoinput' && label ? [{ id: deviceId, name: label }] : [],
    );
  },
};
