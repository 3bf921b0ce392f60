import { contrast } from '@/optics/colour';

import { COLOURS } from './theme';

jest.mock('react-native', () => ({}));

describe.each(Object.entries(COLOURS))('the %s scheme', (_, colours) => {
  test.each(['paper', 'card', 'sunken', 'accentSoft'])('keeps WCAG AA contrast on %s', (ground) => {
    for (const tone of ['ink', 'muted', 'accent'])
      expect(contrast(colours[tone], colours[ground])).toBeGreaterThanOrEqual(4.5);
    expect(contrast(colours.edge, colours[ground])).toBeGreaterThanOrEqual(3);
  });

  test('keeps it on the main button', () =>
    expect(contrast(colours.onAccent, colours.accent)).toBeGreaterThanOrEqual(4.5));
});
