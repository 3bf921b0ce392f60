import { fireEvent } from '@testing-library/react-native';
import { disk } from 'expo-file-system';
import { sheet } from 'expo-sharing';
import { videos } from 'expo-video';
import { Platform } from 'react-native';

import { newItemId } from '@/storage/itemKind';
import { recordings } from '@/storage/recordings';
import { COUNTING, withSound } from '@test/films.mjs';
import { ACCEPTED, launch, press, screen, store, wait } from '@test/phone';

async function play({ name, buffer }) {
  const id = newItemId(Date.now());
  const fileUri = `videos/${id}.${name.split('.')[1]}`;
  disk.put(`Documents/private/${fileUri}`, buffer);
  const facts = { tool: 'gaze', thumbUri: `thumbnails/${id}.jpg`, durationS: 1, sizeBytes: buffer.length };
  store(`recording/${id}`, { id, label: 'Case A', fileUri, createdAt: new Date().toISOString(), ...facts });
  recordings.use.setState({ items: null });
  await launch({ settings: ACCEPTED, link: 'recordings' });
  await press(/^Case A/);
}

/** ExoPlayer seeks to a whole millisecond and shows the first frame from there. AVPlayer shows the one that spans it. */
function shownFrame(startsS) {
  const { currentTime } = [...videos.players].at(-1);
  return Platform.OS === 'android'
    ? startsS.findIndex((startS) => startS + 1e-6 >= Math.floor(1000 * currentTime) / 1000)
    : startsS.findLastIndex((startS) => startS <= currentTime);
}

test.each(COUNTING)('one press is one frame in $name', async ({ make, startsS }) => {
  await play(make());
  const shown = [];
  for (const name of [...Array(10).fill('Next frame'), 'Previous frame', 'Previous frame']) {
    await press(name);
    shown.push(shownFrame(startsS));
  }
  expect(shown).toEqual([1, 2, 3, 4, 5, 6, 7, 8, 9, 9, 8, 7]);

  await fireEvent(screen.getByLabelText('Position'), 'valueChange', startsS[3] + 0.005);
  await wait(0);
  expect(shownFrame(startsS)).toBe(3);
  await press('Next frame');
  expect(shownFrame(startsS)).toBe(4);
  expect(disk.handles.size).toBe(0);
});

test('a picture that the phone cannot decode is named as that, and can be exported', async () => {
  videos.decodes = false;
  await play(withSound('divx.mp4', 'mpeg4'));
  expect(screen.getByText(/picture cannot be shown here/)).toBeOnTheScreen();
  expect(videos.players.size).toBe(0);
  await press('Export');
  await fireEvent.press(screen.getAllByRole('button', { name: 'Export' }).at(-1));
  await wait(0);
  expect(sheet.shared).toHaveLength(1);
});
