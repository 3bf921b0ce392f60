// The parts round the eyeball, for an eye whose nose is to the right. The origin of each lies on the line between the
// eye's corners, so a lid that is stretched up or down stays joined to them.
import { type Brush, hair, type FaceLayer } from './part';

export const SKIN = '#DDB092';
const LASH = '#24160F';

/** How far the corners lie below the pupil. */
export const CORNERS_MM = 1.3;
/** The stretch of the upper lid at which its lowered lashes are painted. */
export const LOWERED = 0.35;

const upperEdge = (k = 1) =>
  `M-14 0C-11.5 ${-3.2 * k} -6.5 ${-5.7 * k} .5 ${-5.7 * k}C6 ${-5.7 * k} 9.6 ${-3.5 * k} 12 ${-1.5 * k}` +
  `C13 ${-0.7 * k} 14.2 ${-0.8 * k} 14.8 0`;

const lowerEdge = (k = 1) =>
  `M-14 0C-11.5 ${2.6 * k} -7 ${4.4 * k} -1.5 ${4.4 * k}C4 ${4.4 * k} 8.5 ${2.7 * k} 11.6 ${1.4 * k}` +
  `C13 ${0.9 * k} 14.3 ${1.1 * k} 14.8 0`;

export const SCLERA: FaceLayer = {
  name: 'sclera',
  box: [-15, -9.5, 15.5, 7.5],
  paint({ painter, fill, line, glow, random }) {
    // As far as the lids ever open.
    const opening = `${upperEdge(1.6)}Z${lowerEdge(1.65)}Z`;
    painter.clip(opening);
    fill('M-15-11H16V9H-15Z', '#F6F2EE');
    glow(-15, 0, 10, 13, '#9C8583CC');
    glow(14, 0, 8.5, 12, '#B58C88CC');
    for (const side of [-1, 1]) {
      for (let i = 0; i < 6; i++) {
        const y = i - 2.7 + random(-0.3, 0.3);
        const at = (x: number) => `${side * x} ${y * (1.9 - x / 9) + random(-0.45, 0.45)}`;
        const fork = at(10);
        line(`M${at(13)}Q${at(11.5)} ${fork}Q${at(9)} ${at(random(6.8, 8.2))}`, '#C0504A38', random(0.04, 0.09), 0.02);
        line(`M${fork}Q${at(9.3)} ${at(8.4)}`, '#C0504A26', 0.04);
      }
    }
    // The semilunar fold, and the caruncle.
    fill('M11.9-4Q9.7 0 11.7 4H16V-4Z', '#DA9C96CC', 0.22);
    fill('M12.8-2Q11.3 0 12.7 2H16V-2Z', '#C9736E', 0.14);
    glow(13.2, 0.05, 1.2, 0.85, '#EBA79CE6');
    glow(12.8, -0.1, 0.36, 0.24, '#FFFFFFB3');
  },
};

export const LOWER_LID: FaceLayer = {
  name: 'lowerLid',
  box: [-16.5, -0.6, 16.5, 14],
  paint({ painter, fill, line, glow, along, random }) {
    const lid = `${lowerEdge()}H16.5V14H-16.5V0Z`;
    line(lowerEdge(), '#6B4A4659', 0.7, 0.25);
    fill(lid, SKIN);
    painter.save();
    painter.clip(`M-16.5-1H-14V0${lowerEdge().slice(6)}V-1H16.5V14H-16.5Z`);
    line(lowerEdge(1.3), '#A56A5473', 1, 0.45);
    line('M-9 5.2Q-1.5 8.6 7 5.2', '#F3D2B866', 1, 0.6);
    line('M-11.5 5.6Q-2 11.5 10.5 4.8', '#9A624A30', 0.7, 0.6);
    painter.restore();
    // The wet margin, between the eyeball and the lashes.
    fill(`${lowerEdge()}C14.3 1.5 13 1.4 11.7 1.9C8.5 3.4 4 5.1-1.5 5.1C-7 5.1-11.8 3.1-14 0Z`, '#E7AFA2', 0.05);
    line(lowerEdge(), '#B0706866', 0.12);
    line('M-7 3.6Q-1.5 4.9 4.5 3.6', '#FFFFFF80', 0.1, 0.05);
    const roots = along('M-13.2 1.3C-10.5 3.8-6.5 5.2-1.5 5.2C3 5.2 6.5 4 9.5 2.9', 34);
    const lashes = roots.map(({ x, y, part }) => {
      const length = random(0.8, 1.7) * (1.15 - 0.6 * part);
      const lean = (part - 0.65) * 1.3 + random(-0.3, 0.3);
      const bend = { x: lean * length * 0.25, y: length * 0.55 };
      return hair({ x: x + random(-0.25, 0.25), y }, bend, { x: lean * length, y: length }, 0.12);
    });
    fill(lashes.join(''), `${LASH}99`);
  },
};

/** The upper lashes and the dark line of their roots. `rise` is 1 for lashes that curl up, and -1 for those that hang. */
function paintLashes({ fill, line, along, random }: Brush, stretch: number, rise: number) {
  const edge = along(upperEdge(stretch), 110).filter(({ part }) => part < 0.88);
  const thickness = (part: number) => 0.08 + 0.55 * Math.sin(Math.PI * (part / 0.88) ** 0.7);
  const back = edge.map(({ x, y, part }) => `${x} ${y - thickness(part)}`).reverse();
  line(upperEdge(stretch), '#7A4638B3', 0.2, 0.04);
  fill(`M${edge.map(({ x, y }) => `${x} ${y + 0.08}`).join(' ')} ${back.join(' ')}Z`, `${LASH}E6`, 0.06);
  const lashes = edge.map(({ x, y, part }) => {
    const length = random(1.5, 2.7) * (0.35 + 0.75 * Math.sin(Math.PI * (0.12 + part * 0.95) ** 0.8));
    const lean = (part - 0.58) * 2 + random(-0.25, 0.25);
    const bend = { x: lean * length * 0.65, y: rise > 0 ? -0.1 * length : 0.6 * length };
    const tip = { x: lean * length, y: -rise * length * (0.85 - 0.25 * Math.abs(lean)) };
    return hair({ x, y: y - 0.2 }, bend, tip, 0.17);
  });
  fill(lashes.join(''), `${LASH}D9`);
}

export const UPPER_LID: FaceLayer = {
  name: 'upperLid',
  // Tall enough to cover the eyeball when it is pressed flat in downgaze.
  box: [-17, -29, 17, 3],
  paint(brush) {
    const { painter, fill, line } = brush;
    painter.save();
    painter.clip(`${upperEdge()}Q11 .3 5 1.8H-7Z`);
    line(upperEdge(), '#33201C8C', 2, 0.65);
    painter.restore();
    const lid = `${upperEdge()}H17V-29H-17V0Z`;
    fill(lid, SKIN);
    painter.save();
    painter.clip(lid);
    line(upperEdge(1.08), '#A5675080', 1.3, 0.5);
    painter.restore();
    paintLashes(brush, 1, 1);
  },
};

export const LOWERED_LASHES: FaceLayer = {
  name: 'loweredLashes',
  box: [-17, -8, 16.5, 2.5],
  paint(brush) {
    // The lowered lid shows the roundness of the eyeball under it.
    brush.glow(0, -4.8, 7.5, 2.4, '#FBE2CE80');
    for (const x of [-11, 11]) brush.glow(x, -2.4, 5.5, 2.6, '#9A60484D');
    brush.line('M-12 0Q0-2.4 10.5-.4', '#33201C4D', 1.3, 0.5);
    paintLashes(brush, LOWERED, -1);
  },
};

export const CREASE: FaceLayer = {
  name: 'crease',
  box: [-18, -12.5, 17, 0],
  paint({ fill }) {
    const fold = (depth: number) =>
      `M-16-1.6C-12.5-6-7-8.7 .5-8.7C6.5-8.7 11.5-6 14.4-2.4` +
      `C11.5 ${-6 - depth} 6.5 ${-8.7 - depth} .5 ${-8.7 - depth}C-7 ${-8.7 - depth} -12.5 ${-6 - depth} -16-1.6Z`;
    fill(fold(1.5), '#9A604859', 0.6);
    fill(fold(-0.8), '#8A503C66', 0.35);
    fill(fold(0.26), '#6E3E2CB3', 0.08);
  },
};
