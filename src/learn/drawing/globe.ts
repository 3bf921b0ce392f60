// The parts of the eyeball. The origin of each is the centre of the pupil.
import { type Brush, type FaceLayer, svgPoint } from './part';

const IRIS_RADIUS_MM = 11.7 / 2;
/** The size at which the pupil is painted. */
export const PAINTED_PUPIL_MM = 8;

/** The collarette keeps its share of the iris as the pupil changes. */
export function collaretteRadiusMm(pupilMm: number): number {
  'worklet';
  return pupilMm / 2 + 0.3 * (IRIS_RADIUS_MM - pupilMm / 2);
}

export const PAINTED_COLLARETTE_MM = collaretteRadiusMm(4);

const polar = (radius: number, angle: number) => svgPoint(radius * Math.cos(angle), radius * Math.sin(angle));

/** Wavy strands that run outwards. */
function fibres({ line, random }: Brush, count: number, [inner, outer]: number[], colours: string[], width: number) {
  for (let i = 0; i < count; i++) {
    const angle = (2 * Math.PI * (i + random(0, 1))) / count;
    const [from, to] = [inner + random(0, 0.35) * (outer - inner), outer - random(0, 0.25) * (outer - inner)];
    const at = (part: number) => polar(from + (to - from) * part, angle + random(-0.035, 0.035));
    line(`M${at(0)}C${at(0.35)} ${at(0.65)} ${at(1)}`, colours[i % colours.length], width * random(0.5, 1.4));
  }
}

export const IRIS: FaceLayer = {
  name: 'iris',
  box: [-6.6, -6.6, 6.6, 6.6],
  paint(brush) {
    const { painter, rings, fill, line, glow, random } = brush;
    const stroma = rings([
      [2.4, '#6F7B5C'],
      [3.7, '#5F8A8C'],
      [4.9, '#4C7686'],
      [IRIS_RADIUS_MM, '#34505F'],
    ]);
    painter.fill({ cx: 0, cy: 0, r: IRIS_RADIUS_MM }, stroma);
    fibres(brush, 150, [2, 5.7], ['#1E3A4866', '#27465244'], 0.1);
    for (let i = 0; i < 17; i++) {
      const angle = (2 * Math.PI * (i + random(0, 0.8))) / 17;
      const [from, to, width] = [random(3, 3.5), random(4, 4.9), random(0.05, 0.11)];
      const side = (sign: number) => polar((from + to) / 2 - 0.2, angle + sign * width);
      const crypt = `M${polar(from, angle)}Q${side(1)} ${polar(to, angle)}Q${side(-1)} ${polar(from, angle)}Z`;
      fill(crypt, '#1B323C99', 0.04);
      line(crypt, '#C9DEDA40', 0.05);
    }
    fibres(brush, 190, [2, 5.6], ['#D5E8E466', '#A9CCCF55', '#E3DDB544'], 0.06);
    for (let i = 0; i < 9; i++) {
      const [radius, angle] = [random(4.5, 5.2), random(0, 2 * Math.PI)];
      line(`M${polar(radius, angle)}A${radius} ${radius} 0 0 1 ${polar(radius, angle + 1)}`, '#1B323C33', 0.09, 0.03);
    }
    // The cornea gathers light from above onto the lower iris.
    glow(0, 3.6, 4.2, 2.1, '#E4F4E64D');
    const limbus = rings([
      [4.8, '#1C2C3600'],
      [5.4, '#1C2C3699'],
      [5.72, '#22313BF2'],
      [IRIS_RADIUS_MM, '#3A4954D9'],
      [6.1, '#7C8A9640'],
      [6.5, '#8C98A400'],
    ]);
    painter.fill({ cx: 0, cy: 0, r: 6.5 }, limbus);
  },
};

export const COLLARETTE: FaceLayer = {
  name: 'collarette',
  box: [-4.6, -4.6, 4.6, 4.6],
  paint(brush) {
    const { fill, line, random } = brush;
    const scallops = Array.from({ length: 21 }, (_, i) => {
      const at = (step: number, mm: number) => polar(PAINTED_COLLARETTE_MM + mm, (2 * Math.PI * (i + step)) / 21);
      return `Q${at(0.5, random(-0.5, -0.15))} ${at(1, i === 20 ? 0 : random(-0.1, 0.3))}`;
    });
    const outline = `M${polar(PAINTED_COLLARETTE_MM, 0)}${scallops.join('')}Z`;
    fill(outline, '#9C8450CC', 0.4);
    fill(outline, '#87693699', 0.05);
    fibres(brush, 90, [0.9, 3.1], ['#5A3C1873', '#4A331A55'], 0.07);
    fibres(brush, 110, [1, 3.7], ['#E6C98566', '#D2A85A66'], 0.05);
    line(outline, '#D9CB9C59', 0.11, 0.04);
  },
};

export const PUPIL: FaceLayer = {
  name: 'pupil',
  box: [-4.2, -4.2, 4.2, 4.2],
  paint({ painter, rings }) {
    // The brown ruff lies inside the stated diameter, so that the dark disc is its true size.
    const radius = PAINTED_PUPIL_MM / 2;
    const paint = rings([
      [radius - 0.35, '#060608'],
      [radius, '#24150B'],
    ]);
    painter.fill({ cx: 0, cy: 0, r: radius }, paint);
  },
};

export const HIGHLIGHT: FaceLayer = {
  name: 'highlight',
  box: [-1.2, -1.2, 1.2, 1.2],
  paint({ fill, glow }) {
    glow(0, 0, 1.15, 1.15, '#FFFFFF59');
    fill('M-.55 0A.55 .5 0 1 1 .55 0A.55 .5 0 1 1-.55 0Z', '#FFFFFF', 0.04);
  },
};
