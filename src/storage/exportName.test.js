import fc from 'fast-check';

import { exportName } from './exportName';

const item = { kind: 'optokinetic', createdAt: new Date(2027, 0, 6, 9, 5).toISOString(), extension: 'mp4' };

test('a name carries the tool and the local time, and the label only when it is given', () => {
  expect(exportName(item)).toBe('optokinetic-2027-01-06-0905.mp4');
  expect(exportName({ ...item, label: 'Case A' })).toBe('optokinetic-2027-01-06-0905-Case-A.mp4');
  expect(exportName({ ...item, label: '症例 Müller' })).toBe('optokinetic-2027-01-06-0905-症例-Müller.mp4');
  expect(exportName({ ...item, label: '../../a\u202Egpj.exe' })).toBe('optokinetic-2027-01-06-0905-a-gpj-exe.mp4');
});

test('no label or extension makes a path, a second extension or a name that is too long', () => {
  const text = fc.string({ unit: 'binary', maxLength: 400, size: 'max' });
  fc.assert(
    fc.property(text, text, (label, extension) => {
      const name = exportName({ ...item, label, extension });
      expect(name).toMatch(/^optokinetic-[\p{L}\p{M}\p{N}-]+\.[a-z0-9]+$/u);
      expect(Buffer.byteLength(name)).toBeLessThan(255);
    }),
    { seed: 1 },
  );
});
