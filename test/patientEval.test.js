import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const folder = mkdtempSync(join(tmpdir(), 'patient-eval-'));
afterAll(() => rmSync(folder, { recursive: true }));

function run(text) {
  writeFileSync(join(folder, 'trials.json'), text);
  const script = ['--import', 'tsx', 'scripts/patient-eval.mjs', 'trials.json'];
  return spawnSync(process.execPath, script, { env: { ...process.env, INIT_CWD: folder }, encoding: 'utf8' });
}

const trial = {
  id: 'a',
  lesions: [{ site: 'nerve4', side: 'R', severity: 1 }],
  steps: [
    { atS: 3, cover: 'L' },
    { atS: 0, rightDeg: -25, upDeg: -20 },
  ],
  sampleS: [6, 2.9],
};

test('it prints one pose for each time, in the order asked, from a file that an editor gave a byte-order mark', () => {
  const { stdout, stderr } = run(`\uFEFF${JSON.stringify([trial])}`);
  expect(stderr).toBe('');
  const [covered, open] = JSON.parse(stdout).a;
  expect(Object.keys(open.R)).toEqual(['rightDeg', 'upDeg', 'intorsionDeg', 'lidMm', 'pupilMm']);
  expect([open.L.upDeg, covered.R.upDeg]).toEqual([-20, expect.closeTo(-20, 0)]);
  expect(open.R.upDeg).toBeGreaterThan(-10);
});

test.each([
  [{ lesions: [{ site: 'nerve5', side: 'R', severity: 1 }] }, /trial a, lesions\.0\.site: .*"nerve5"/],
  [{ steps: [{ atS: 0, leftDeg: 5 }] }, /trial a, steps\.0\.leftDeg: a step has no such field/],
])('it names what is wrong with %j', (change, message) => {
  expect(run(JSON.stringify([{ ...trial, ...change }]))).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringMatching(message),
  });
});
