// One item of each registered kind, with its files, made afresh from a number.
const createdAt = '2027-01-06T09:00:00.000Z';
const uuid = (n) => `01a2e9c6-1ca9-77af-b959-${String(n).padStart(12, '0')}`;
const json = (data) => JSON.stringify({ format: 2, data });

const sheet = { pattern: 'grid', inverted: false, vertical: false, shown: [{ columns: 12, rows: 16 }], createdAt };
const strokes = [{ kind: 'missing', widthPx: 25, points: [{ x: 1, y: 2 }] }];

/** Each gives `{ item, files, change }`: the row's data, its files' text by name, and a change that a user could make. */
const itemSamples = {
  recording(n) {
    const id = uuid(n);
    const [fileUri, thumbUri] = [`videos/${id}.mp4`, `thumbnails/${id}.jpg`];
    return {
      item: {
        id,
        tool: 'gaze',
        label: `Case ${n}`,
        fileUri,
        thumbUri,
        durationS: 3,
        createdAt,
        sizeBytes: 5,
        damaged: false,
        examinationId: uuid(1),
        estimates: [],
        crop: { x: 0.25, y: 0.25, width: 0.5, height: 0.25 },
        trim: { fromS: 1, toS: 2 },
        muted: true,
        note: 'Consent given',
        sheet: { up: { atS: 1.5, crop: { x: 0.25, y: 0.5, width: 0.5, height: 0.25 } } },
      },
      files: {
        [fileUri]: 'video',
        [thumbUri]: 'picture',
        [`logs/${id}.json`]: json({ tool: 'gaze', facing: 'front', videoBeganMs: 0, events: [] }),
        // No row names this one.
        [`logs/${id}.later.bin`]: 'more',
      },
      change: { label: 'Renamed' },
    };
  },
  chart: (n) => ({
    item: { id: uuid(n), eye: 'L', ...sheet, label: `Case ${n}`, sizeBytes: 9 },
    files: {
      [`charts/${uuid(n)}.json`]: json({ sheet: { eye: 'L', ...sheet }, strokes }),
      [`charts/${uuid(n)}.png`]: 'picture',
    },
    change: { label: 'Renamed' },
  }),
  draft(n) {
    const id = `draft-${'LR'[n % 2]}`;
    return {
      item: { id, createdAt },
      files: { [`charts/${id}.json`]: json({ ...sheet, strokes }) },
      change: { createdAt: '2027-01-07T09:00:00.000Z' },
    };
  },
  legacy(n) {
    const id = `${String(n).padStart(24, '0')}-d38eabaf`;
    const fileUri = `legacy/${id}.txt`;
    return {
      item: {
        id,
        sourceId: `r${n}`,
        sourceName: null,
        kind: 'metrics',
        label: `Case ${n}`,
        fileUri,
        createdAt,
        sizeBytes: 4,
      },
      files: { [fileUri]: 't,mm' },
      change: { label: 'Renamed' },
    };
  },
  setUp: (n) => ({
    item: { id: uuid(n), createdAt, tool: 'optokinetic', name: `Infants ${n}`, preset: { pattern: 'pictures' } },
    files: {},
    change: { name: 'Renamed' },
  }),
  lesson: (n) => ({
    item: {
      id: uuid(n),
      createdAt,
      name: `Class ${n}`,
      language: 'en',
      steps: [
        { id: 's', tool: 'gauge', preset: { dark: true }, durationS: null, instruction: 'Look.' },
        {
          id: 'p',
          kind: 'patient',
          lesions: 'nerve6.R.1',
          face: 'blue',
          test: 'sideways',
          side: 'R',
          ask: true,
          instruction: '',
        },
        { id: 'q', kind: 'question', question: 'Which nerve?', answer: 'The sixth.' },
      ],
    },
    files: {},
    change: { name: 'Renamed' },
  }),
};

module.exports = { itemSamples };
