const { disk } = require('expo-file-system');
const { Component, createElement } = require('react');
const { AppState, Dimensions, Platform } = require('react-native');

const READY_MS = 100;
const FIRST_FRAME_MS = 50;
const RESTART_MS = 300;

const camera = {
  reset() {
    Object.assign(camera, {
      /** What the user answers, or has set in the system's settings. */
      permission: { camera: 'granted', microphone: 'granted' },
      /** If set, each permission is undecided until it is requested, and this is awaited as its prompt. */
      prompt: null,
      asked: new Set(),
      /** Each change of the torch: `{ on, atMs }`. */
      torch: [],
      /** The mounted view and its props. */
      view: null,
      props: null,
      closedAtMs: null,
      still: { width: 1200, height: 1600, content: 'still' },
      /** 'mount' fails to open; 'busy' never opens or takes a still, and says nothing; 'hang' never begins a recording. */
      fault: null,
      /** Something was asked of iOS's stopped camera, which ends the app. */
      crashed: false,
      bytesPerS: 1000,
      /** The options of each recording, with `mute` and, once it has begun, `beganMs`. */
      takes: [],
    });
  },
};
camera.reset();
beforeEach(camera.reset);
afterEach(() => expect(camera.crashed).toBe(false));

let serial = 0;

function permission(name) {
  const get = async () => {
    const status = camera.prompt && !camera.asked.has(name) ? 'undetermined' : camera.permission[name];
    return { status, granted: status === 'granted', canAskAgain: status !== 'denied' };
  };
  const request = async () => {
    await camera.prompt?.(name);
    camera.asked.add(name);
    return get();
  };
  return [get, request];
}

function setTorch(on) {
  if (on !== (camera.torch.at(-1)?.on ?? false)) camera.torch.push({ on, atMs: performance.now() });
}

class CameraView extends Component {
  ready = false;
  take = null;
  runningFromMs = 0;

  componentDidMount() {
    camera.view = this;
    this.componentDidUpdate();
    this.appState = AppState.addEventListener('change', (state) => {
      if (state === 'background') this.runningFromMs = Infinity;
      else if (this.runningFromMs === Infinity) this.runningFromMs = performance.now() + RESTART_MS;
    });
    // Android may bind a new view a frame before it drops the old one, which then unbinds both.
    if (Platform.OS === 'android' && camera.closedAtMs === performance.now()) return;
    this.opening = setTimeout(() => {
      if (camera.fault === 'mount') return this.props.onMountError?.({ message: 'Camera could not be started' });
      if (camera.fault === 'busy') return;
      this.ready = true;
      this.props.onCameraReady?.();
      if (Platform.OS === 'android') this.props.onCameraReady?.();
    }, READY_MS);
  }

  componentDidUpdate() {
    camera.props = this.props;
    setTorch(Boolean(this.props.enableTorch));
  }

  componentWillUnmount() {
    clearTimeout(this.opening);
    this.appState?.remove();
    camera.closedAtMs = performance.now();
    setTorch(false);
    this.finish({ reject: Platform.OS === 'ios' });
    if (camera.view === this) camera.view = camera.props = null;
  }

  /** iOS stops its camera in the background and in split view, with no event, and even reports it ready. */
  crashIfStopped() {
    const [window, screen] = ['window', 'screen'].map((name) => Dimensions.get(name));
    const stopped = window.width < screen.width || performance.now() < this.runningFromMs;
    if (Platform.OS === 'ios' && stopped) camera.crashed = true;
  }

  async takePictureAsync() {
    this.crashIfStopped();
    if (camera.fault === 'busy') return new Promise(() => {});
    if (!this.ready || (Platform.OS === 'android' && this.props.mode === 'video')) throw new Error('Failed to capture');
    const { width, height, content } = camera.still;
    return { uri: disk.put(`Caches/Camera/${++serial}.jpg`, content), width, height };
  }

  /** The video grows in the cache as JSON that tells its duration, padded to its size. */
  async recordAsync(options = {}) {
    this.crashIfStopped();
    if (!this.ready || this.props.mode !== 'video' || this.take) throw new Error('Cannot record now');
    if (Platform.OS === 'android' && !this.props.mute && camera.permission.microphone !== 'granted')
      throw new Error('Missing permissions: RECORD_AUDIO');
    const record = { ...options, mute: this.props.mute };
    camera.takes.push(record);
    if (camera.fault === 'hang') return new Promise(() => {});

    const path = `Caches/Camera/${++serial}.${Platform.OS === 'ios' ? 'mov' : 'mp4'}`;
    const beganMs = (record.beganMs = performance.now() + FIRST_FRAME_MS);
    const write = () => {
      const duration = Math.max(0, performance.now() - beganMs) / 1000;
      const fileSize = Math.min(Math.round(duration * camera.bytesPerS), options.maxFileSize || Infinity);
      const uri = disk.put(path, fileSize ? JSON.stringify({ durationS: duration }).padEnd(fileSize) : '');
      return { duration, fileSize, uri };
    };
    write();
    return new Promise((resolve, reject) => {
      const ticker = setInterval(() => {
        const { duration, fileSize } = write();
        this.take.begun = true;
        this.props.onRecordingProgress?.({ duration, fileSize });
        if (fileSize === options.maxFileSize) this.finish();
      }, 500);
      this.take = { write, resolve, reject, ticker, begun: false };
    });
  }

  stopRecording() {
    if (this.take?.begun) this.finish();
  }

  /** Ends the recording as the system would. A rejection leaves the file where it is; with `kill`, nothing settles. */
  finish({ reject, kill } = {}) {
    const { take } = this;
    if (!take) return;
    this.take = null;
    clearInterval(take.ticker);
    const { uri } = take.write();
    if (reject) take.reject(new Error('Video recording failed'));
    else if (!kill) take.resolve({ uri });
  }

  render() {
    return createElement('CameraView', { testID: 'camera', style: this.props.style });
  }
}

const [getCameraPermissionsAsync, requestCameraPermissionsAsync] = permission('camera');
const [getMicrophonePermissionsAsync, requestMicrophonePermissionsAsync] = permission('microphone');

module.exports = {
  camera,
  CameraView,
  Camera: {
    getCameraPermissionsAsync,
    requestCameraPermissionsAsync,
    getMicrophonePermissionsAsync,
    requestMicrophonePermissionsAsync,
  },
};
