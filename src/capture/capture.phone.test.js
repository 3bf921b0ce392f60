import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render } from '@testing-library/react-native';
import { camera } from 'expo-camera';
import { disk } from 'expo-file-system';
import { isKeptAwake } from 'expo-keep-awake';
import { engine } from 'expo-speech';
import { videos } from 'expo-video';
import { Linking } from 'react-native';

import { Camera } from '@/device/camera/Camera';
import { files } from '@/device/files/files';
import { readRecordingLog, recordings } from '@/storage/recordings';
import { loadRecordings, rescueRecordings } from '@/storage/recordingsRecovery';
import { CALIBRATED, gesture, launch, press, screen, setAppState, type, wait } from '@test/phone';

import { createRecorder } from './recorder';
import { createStageLog } from './stageLog';

const PRIVATE = 'Documents/private/';
const LABEL = 'Name or ID (optional)';

const said = () => engine.spoken.map(({ text }) => text);
const onStage = () =>
  screen.queryByTestId('stimulus') !== null && screen.queryByRole('button', { name: 'Start' }) === null;
const storedRows = () =>
  [...AsyncStorage.rows]
    .filter(([key]) => key.startsWith('eyekit/recording/'))
    .map(([, text]) => JSON.parse(text).data);

/** What a new start of the app would list. It must agree with the files: no row without a video, and nothing left over. */
async function listedAfterRestart() {
  disk.fault = AsyncStorage.fault = null;
  await act(() => rescueRecordings().then(loadRecordings));
  await wait(0);
  const rows = storedRows();
  expect(recordings.use.getState().items).toHaveLength(rows.length);
  expect(disk.paths(`${PRIVATE}videos`)).toEqual(rows.map(({ fileUri }) => PRIVATE + fileUri).sort());
  expect(disk.paths('Caches/Camera')).toEqual([]);
  expect(disk.paths(PRIVATE).filter((path) => !rows.some(({ id }) => path.includes(id)))).toEqual([]);
  for (const { thumbUri } of rows) if (thumbUri) expect(disk.paths()).toContain(PRIVATE + thumbUri);
  expect(disk.reads.filter((path) => /\.(mov|mp4)$/.test(path))).toEqual([]);
  return rows;
}

beforeEach(() => {
  videos.durationOf = (uri) => {
    const text = disk.text(disk.pathOf(uri));
    return text?.startsWith('{') ? JSON.parse(text).durationS : null;
  };
});

describe('on the stage', () => {
  async function openDrum(settings) {
    await launch({ settings: { ...CALIBRATED, lockOffered: true, ...settings }, link: 'optokinetic' });
    await press('Start');
    await press('Pause');
  }
  async function record(ms = 2000) {
    await press('Record');
    await wait(100);
    await wait(ms);
  }
  async function stop() {
    await press('Stop recording');
    await wait(400);
  }

  test('a recording is saved with its log before the label is asked for', async () => {
    await openDrum();
    await record();
    expect(camera.props).toMatchObject({ facing: 'front', mode: 'video', mute: false });
    expect(camera.props.mirror).toBeFalsy();
    expect(said()).toContain('Recording');
    await press('Resume');
    const { props } = screen.getByTestId('stimulus');
    await wait(3000);
    expect(screen.getByLabelText('Recording, 0:04')).toBeOnTheScreen();
    // The time has ticked without rendering the stimulus again.
    expect(screen.getByTestId('stimulus').props.children).toBe(props.children);
    await gesture('stage-tap');
    await stop();

    const [row] = storedRows();
    expect(row).toMatchObject({ tool: 'optokinetic', label: null, thumbUri: `thumbnails/${row.id}.jpg` });
    expect(row.durationS).toBeCloseTo(4.65, 1);
    expect(row.sizeBytes).toBe(disk.text(PRIVATE + row.fileUri).length);
    const { events, videoBeganMs } = await readRecordingLog(row.id);
    expect(events.map((event) => event.type)).toEqual(['start', 'pause', 'resume', 'pause']);
    expect(events[3].atMs - videoBeganMs).toBeCloseTo(row.durationS * 1000, 0);
    expect(camera.view).toBeNull();

    await type(LABEL, 'Case A');
    await press('Save');
    expect(await listedAfterRestart()).toMatchObject([{ label: 'Case A' }]);
  });

  test.each([
    ['within ten minutes', {}, 9, true],
    ['not after ten minutes', {}, 11, false],
    ['not with the lock on', { lockEnabled: true }, 0, false],
    ['not to a room', { projector: true }, 0, false],
  ])('the last label is offered as a button %s, and never filled in', async (_, settings, minutes, offered) => {
    await openDrum(settings);
    await record();
    await stop();
    await type(LABEL, 'Case A');
    await press('Save');
    jest.setSystemTime(Date.now() + minutes * 60_000);
    await record();
    await stop();
    expect(screen.getByLabelText(LABEL)).toHaveDisplayValue('');
    expect(screen.queryAllByText(/Case A/)).toHaveLength(offered ? 1 : 0);
    if (offered) await press('Use “Case A”');
    await press('Save');
    expect(storedRows().filter(({ label }) => label === 'Case A')).toHaveLength(offered ? 2 : 1);
  });

  test('the lock is offered after the first save only', async () => {
    await openDrum({ lockOffered: false });
    for (const offers of [1, 0]) {
      await record();
      await stop();
      expect(screen.queryAllByRole('button', { name: 'Not now' })).toHaveLength(offers);
      await press('Skip');
    }
  });

  test('armed in the set-up, the stimulus waits for the camera', async () => {
    await launch({ settings: CALIBRATED, link: 'gaze' });
    await press(/Record from the start/, 'switch');
    await press('Start');
    for (const ms of [100, 100, 900, 1000]) await wait(ms);
    await gesture('stage-swipe', { translationY: 200 });
    const { events, videoBeganMs } = await readRecordingLog(storedRows()[0].id);
    expect(events[0].type).toBe('start');
    expect(events[0].atMs).toBeGreaterThan(videoBeganMs);
    expect(said()[0]).toBe('Recording');
  });

  test('a double tap on Record, or on Stop, makes one recording', async () => {
    await openDrum();
    const button = screen.getByRole('button', { name: 'Record' });
    for (const ms of [0, 100, 200, 2000]) {
      await fireEvent.press(button);
      await wait(ms);
    }
    await press('Stop recording');
    await press('Record');
    await wait(2000);
    expect(camera.takes).toHaveLength(1);
    expect(await listedAfterRestart()).toHaveLength(1);
  });

  test('leaving saves, asks for the label, and then leaves', async () => {
    await openDrum();
    await record();
    await press('Exit');
    await wait(400);
    expect(storedRows()).toHaveLength(1);
    expect(onStage()).toBe(true);
    await press('Skip');
    expect(onStage()).toBe(false);
    expect(isKeptAwake()).toBe(false);
  });

  test('going to the background saves', async () => {
    await openDrum();
    await record();
    await setAppState('background');
    await wait(0);
    expect(storedRows()).toHaveLength(1);
  });

  test("Android's background during a permission prompt does not cancel Record", async () => {
    await openDrum();
    let answer;
    camera.prompt = () => new Promise((resolve) => (answer = resolve));
    await press('Record');
    for (let prompts = 0; prompts < 2; prompts++) {
      await setAppState('background');
      await act(async () => answer());
      await setAppState('active');
    }
    for (const ms of [100, 600, 1000]) await wait(ms);
    expect(screen.getByRole('button', { name: 'Stop recording' })).toBeOnTheScreen();
  });

  test('a prompt that goes unanswered is named', async () => {
    await openDrum();
    camera.prompt = () => new Promise(() => {});
    await record();
    expect(screen.getByText('Waiting for permission')).toBeOnTheScreen();
  });

  test('camera denied: an explanation and a way to settings, and the stimulus runs', async () => {
    camera.permission.camera = 'denied';
    Linking.openSettings = jest.fn();
    await openDrum();
    await record();
    await press('Resume');
    await press('Open settings');
    expect(Linking.openSettings).toHaveBeenCalled();
    expect(screen.getByRole('button', { name: 'Stimulus, running' })).toBeOnTheScreen();
    expect(camera.view).toBeNull();

    camera.permission.camera = 'granted';
    await press('Try again');
    expect(camera.view).not.toBeNull();
  });

  test('microphone denied: a silent video and a note', async () => {
    camera.permission.microphone = 'denied';
    await openDrum();
    await record();
    expect(screen.getByText(/no sound/)).toBeOnTheScreen();
    await stop();
    expect(camera.takes).toMatchObject([{ mute: true }]);
    expect(storedRows()).toHaveLength(1);
  });

  test('low space warns, and a full disk stops and saves', async () => {
    disk.freeBytes = 23e6;
    camera.bytesPerS = 1e6;
    await openDrum();
    await record();
    expect(screen.getByText(/Less than 200 MB is free/)).toBeOnTheScreen();
    await wait(2000);
    await wait(400);
    expect(screen.getByText(/Space ran out/)).toBeOnTheScreen();
    expect(said()).toContain('Not recording');
    expect(await listedAfterRestart()).toMatchObject([{ sizeBytes: 3e6 }]);
  });

  test.each([
    ['there is no space', () => (disk.freeBytes = 1e6), /no space to record/],
    ['the camera will not open', () => (camera.fault = 'mount'), /No camera could be opened/],
    ['another app holds the camera', () => (camera.fault = 'busy'), /No camera could be opened/],
    ['the camera hangs', () => (camera.fault = 'hang'), /recorded nothing/],
  ])('when %s, it says so and Record works again', async (_, arrange, words) => {
    arrange();
    await openDrum();
    await record(16_000);
    expect(screen.getByText(words)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Record' })).toBeEnabled();
    expect(await listedAfterRestart()).toEqual([]);
  });

  test('a failed save keeps the screen, and can be tried again', async () => {
    await openDrum();
    await record();
    disk.fault = (operation) => expect(operation).not.toBe('move');
    await press('Exit');
    expect(screen.getByText(/could not be added to Recordings/)).toBeOnTheScreen();
    disk.fault = null;
    await press('Try again');
    expect(storedRows()).toMatchObject([{ tool: 'optokinetic' }]);
  });
});

describe('whatever goes wrong', () => {
  /** A recorder and its camera, without the rest of the app. */
  async function bareRecorder() {
    const recorder = createRecorder({ tool: 'gaze', facing: 'front', log: createStageLog() });
    const onReady = (handle) => recorder.use.setState({ camera: handle });
    // The last test's camera has only just closed.
    await wait(100);
    await render(<Camera facing="front" mode="video" sound zoom={0} onReady={onReady} />);
    await wait(100);
    return recorder;
  }

  async function save(recorder) {
    void recorder.start();
    await wait(2000);
    recorder.stop();
    await wait(0);
    return storedRows().at(-1);
  }

  /** Runs `trial` with the first call to storage failing, then the second, and so on. After a kill, all later ones fail. */
  async function atEveryStep(kill, trial) {
    for (let step = 0, reached = true; reached; step++) {
      let calls = 0;
      const fault = () => {
        if (calls++ === step || (kill && calls > step)) throw new Error('Injected');
      };
      disk.reset();
      AsyncStorage.reset();
      camera.takes = [];
      await trial(() => (disk.fault = AsyncStorage.fault = fault));
      reached = calls > step;
      if (step === 0) expect(reached).toBe(true);
    }
  }

  describe.each([
    ['failing', false],
    ['killed', true],
  ])('%s at every step', (_, kill) => {
    test('of a save loses no video', async () => {
      const recorder = await bareRecorder();
      await atEveryStep(kill, async (inject) => {
        inject();
        await save(recorder);
        const rows = await listedAfterRestart();
        expect(rows).toHaveLength(camera.takes.length);
        for (const row of rows) expect(row.durationS).toBeCloseTo(1.65, 1);
      });
    });

    test('of taking in a stray video loses nothing', async () => {
      const recorder = await bareRecorder();
      await atEveryStep(kill, async (inject) => {
        const [kept, deleted, bare] = [await save(recorder), await save(recorder), await save(recorder)];
        await recordings.update(kept.id, { label: 'A' });
        await files.remove(deleted.fileUri);
        await AsyncStorage.removeItem(`eyekit/recording/${bare.id}`);
        disk.put('Caches/Camera/stray.mov', '{"durationS":3}');
        inject();
        await rescueRecordings().then(loadRecordings);
        await wait(0);
        const rows = await listedAfterRestart();
        expect(rows).toHaveLength(3);
        expect(rows.map(({ label }) => label)).toContain('A');
        expect(rows.map(({ id }) => id)).toContain(bare.id);
        // The stray must not pass for the deleted one.
        expect(rows.map(({ id }) => id)).not.toContain(deleted.id);
      });
    });
  });

  test.each([0, 50, 320, 400])('Stop %i ms after Start leaves a video that plays, or nothing', async (ms) => {
    const recorder = await bareRecorder();
    const started = recorder.start();
    if (ms > 0) await wait(ms);
    recorder.stop();
    await wait(2000);
    expect(await started).toBe(false);
    expect(recorder.use.getState()).toMatchObject({ phase: 'idle', trouble: null });
    expect(await listedAfterRestart()).toMatchObject(ms > 300 ? [{ damaged: false }] : []);
    expect(camera.takes).toHaveLength(ms > 300 ? 1 : 0);
  });

  test.each([
    ['the app goes to the background', () => setAppState('background')],
    ['the camera closes', () => screen.unmount()],
  ])('a recording does not start if %s while the camera settles', async (_, interrupt) => {
    const recorder = await bareRecorder();
    void recorder.start();
    await wait(100);
    await interrupt();
    await wait(2000);
    await setAppState('active');
    expect(camera.takes).toEqual([]);
    expect(recorder.use.getState().phase).toBe('idle');
  });

  test('a recording that the system rejects, or whose camera is taken away, is saved', async () => {
    const recorder = await bareRecorder();
    for (const end of [() => camera.view.finish({ reject: true }), () => screen.unmount()]) {
      void recorder.start();
      await wait(2000);
      await end();
      await wait(0);
      expect(recorder.use.getState()).toMatchObject({ phase: 'idle', trouble: 'interrupted' });
    }
    expect(storedRows()).toMatchObject([{ tool: 'gaze' }, { tool: 'gaze' }]);
  });

  test('a kill in mid-recording leaves a video that is adopted with its tool, date and log', async () => {
    const recorder = await bareRecorder();
    const createdAt = new Date().toISOString();
    void recorder.start();
    await wait(3000);
    // Recovery leaves a running recording alone.
    await rescueRecordings().then(loadRecordings);
    expect(storedRows()).toEqual([]);
    const atKill = new Map(disk.files);
    recorder.stop();
    await wait(0);

    AsyncStorage.reset();
    disk.files = atKill;
    disk.put('Caches/Camera/still.jpg', 'a face');
    const [row] = await listedAfterRestart();
    expect(row).toMatchObject({ tool: 'gaze', createdAt, durationS: 2.45, damaged: false });
    expect((await readRecordingLog(row.id)).videoBeganMs).toBeGreaterThan(0);
  });

  test('videos are adopted when their rows are lost or unreadable, and one that will not play is kept', async () => {
    const recorder = await bareRecorder();
    const [lost, garbled] = [await save(recorder), await save(recorder)];
    AsyncStorage.reset();
    AsyncStorage.rows.set(`eyekit/recording/${garbled.id}`, '{"format":1,"da');
    disk.put(`${PRIVATE}videos/bare.mp4`, 'not a video');
    expect(await listedAfterRestart()).toEqual(
      expect.arrayContaining([lost, garbled, expect.objectContaining({ id: 'bare', tool: null, damaged: true })]),
    );
  });

  test('a changed container path loses nothing', async () => {
    const row = await save(await bareRecorder());
    disk.container = 'file:///containers/B/';
    expect(await listedAfterRestart()).toEqual([row]);
    expect((await files.open(row.fileUri)).uri).toBe(`file:///containers/B/${PRIVATE}${row.fileUri}`);
  });
});
