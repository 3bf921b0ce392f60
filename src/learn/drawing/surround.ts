// The parts that belong to the face and the room.
import { hair, type FaceLayer } from './part';

export const FACE_MM = { width: 104, above: 24, below: 19, betweenPupils: 62 };

const HALF = FACE_MM.betweenPupils / 2;

/** Socket and cheek, as shading over the skin of half a face. Its origin is the pupil, with the nose to the right. */
export const RELIEF: FaceLayer = {
  name: 'relief',
  box: [HALF - FACE_MM.width / 2 - 1, -FACE_MM.above - 1, HALF, FACE_MM.below + 1],
  soft: true,
  paint({ glow }) {
    glow(17, -4, 9, 13, '#7E483259');
    glow(21.5, 12, 5.5, 17, '#8A503838');
    glow(3, -12, 20, 5, '#8A503833');
    glow(-24, -2, 11, 30, '#7E48324D');
    glow(9, 10, 12, 4.5, '#8A504424');
    glow(-5, 20, 17, 8, '#FFE0CC59');
    glow(-9, -13, 9, 2.8, '#FFE8D440');
  },
};

/** Its origin is the pupil too. */
export const BROW: FaceLayer = {
  name: 'brow',
  box: [-22, -FACE_MM.above, 20, -12],
  paint({ fill, along, random }) {
    const brow = 'M17-16.2C9-18.2-2-20.2-9-19.7C-13-19.3-17-17.5-19.8-14.8';
    fill('M17-14.8C7-16.8-8-20-18.5-15.5C-12-21.8 0-21.6 16.5-18.3Z', '#4A2E1E80', 0.7);
    for (const colour of ['#5A3A2499', '#2E1C12A6']) {
      const hairs = along(brow, 230).map(({ x, y, part }) => {
        const across = random(-1, 1);
        // They stand up by the nose, lie down towards the temple, and lean in from both edges.
        const angle = 1.25 * Math.exp(-part * 7) + 0.3 - 0.85 * part ** 2 + 0.28 * across + random(-0.1, 0.1);
        const length = random(2, 3.8) * (1 - 0.35 * part);
        const to = (share: number, turn: number) => ({
          x: -share * length * Math.cos(angle + turn),
          y: -share * length * Math.sin(angle + turn),
        });
        const root = { x: x + 0.8 + random(-0.9, 0.9), y: y + 0.6 + across * 1.8 * (1 - 0.8 * part ** 2) };
        return hair(root, to(0.5, 0.15), to(1, -0.1), 0.11);
      });
      fill(hairs.join(''), colour);
    }
  },
};

/** The light on the bridge of the nose. Its origin is midway between the pupils. */
export const NOSE: FaceLayer = {
  name: 'nose',
  box: [-7, -21, 7, FACE_MM.below + 1],
  soft: true,
  paint: ({ glow }) => glow(0, 6, 6.5, 26, '#FFEBD873'),
};

export const GLOOM = '#140A0A61';

/** The dim room, with the pool of light that the torch makes in it. It covers the face wherever the torch stands. */
export const BEAM: FaceLayer = {
  name: 'beam',
  box: [-FACE_MM.width, -FACE_MM.above - 2, FACE_MM.width, FACE_MM.below + 2],
  soft: true,
  paint({ painter, rings }) {
    painter.fill(
      { cx: 0, cy: 0, r: 2 * FACE_MM.width },
      rings([
        [3, '#FFF2C800'],
        [11, '#FFF2C82E'],
        [14, '#C8B48C26'],
        [17, '#2A1C184D'],
        [21, GLOOM],
      ]),
    );
  },
};

/** A pen torch that shines from below. Its origin is level with the pupils. */
export const TORCH: FaceLayer = {
  name: 'torch',
  box: [-4, 10, 4, FACE_MM.below],
  paint({ fill, line }) {
    fill('M-2.4 12H2.4L3.2 15V20H-3.2V15Z', '#3B3F46');
    line('M-1.3 13L-1.8 15.2V20', '#FFFFFF59', 0.7, 0.25);
    fill('M-3.2 15.6H3.2V16.6H-3.2Z', '#B23A1C');
    fill('M-2.4 12A2.4 .9 0 1 1 2.4 12A2.4 .9 0 1 1-2.4 12Z', '#AEB4BC');
    fill('M-1.8 12A1.8 .55 0 1 1 1.8 12A1.8 .55 0 1 1-1.8 12Z', '#FFF6D8');
  },
};
