/** What makes one drawn person differ from another. Colours are `#RRGGBB`. */
export interface Looks {
  skin: string;
  /** Skin that faces the light, and skin in a fold. */
  light: string;
  shade: string;
  blush: string;
  lip: string;
  /** The wet rim of the lids. */
  margin: string;
  hair: string;
  lash: string;
  sclera: string;
  /** From the pupil outwards, and its paler strands. */
  iris: { collar: string; middle: string; rim: string; strand: string };
  /** The lid's crease, above the pupil. */
  creaseMm: number;
  /** How much higher the outer corner of the eye lies than usual. */
  slantMm: number;
  lashMm: number;
  /** The thickness of a brow, and how far it arches. */
  browMm: number;
  archMm: number;
  /** The nose's width and the height of its bridge, where 1 is middling. */
  noseWidth: number;
  bridge: number;
  freckles: number;
}

/** From pale skin and blue irises to dark skin and irises that are nearly black. */
export const FACES = {
  blue: {
    skin: '#EDC6AE',
    light: '#FFEADB',
    shade: '#96583F',
    blush: '#E5877A',
    lip: '#C97B72',
    margin: '#E9A99E',
    hair: '#7A5433',
    lash: '#3D281B',
    sclera: '#F5F3F1',
    iris: { collar: '#948F74', middle: '#6C92A8', rim: '#3A556E', strand: '#E2EFF5' },
    creaseMm: 7.9,
    slantMm: 0,
    lashMm: 2.7,
    browMm: 4.6,
    archMm: 3.4,
    noseWidth: 0.88,
    bridge: 1,
    freckles: 240,
  },
  hazel: {
    skin: '#D9A886',
    light: '#F8D9BE',
    shade: '#7C472E',
    blush: '#CF7862',
    lip: '#B26B5F',
    margin: '#DB9A8A',
    hair: '#3A2618',
    lash: '#24160F',
    sclera: '#F3F0EB',
    iris: { collar: '#9A6428', middle: '#7D7D50', rim: '#454A39', strand: '#D9D8A2' },
    creaseMm: 7.4,
    slantMm: -0.2,
    lashMm: 2.4,
    browMm: 6.2,
    archMm: 2.4,
    noseWidth: 0.95,
    bridge: 1.15,
    freckles: 0,
  },
  brown: {
    skin: '#E5BC96',
    light: '#FCE5C9',
    shade: '#8A5836',
    blush: '#DE8D74',
    lip: '#C27A6D',
    margin: '#E0A493',
    hair: '#211A17',
    lash: '#1F1511',
    sclera: '#F3F0EA',
    iris: { collar: '#5B3419', middle: '#6B4222', rim: '#33200F', strand: '#A8763F' },
    creaseMm: 6,
    slantMm: 1.1,
    lashMm: 1.9,
    browMm: 5,
    archMm: 2,
    noseWidth: 0.99,
    bridge: 0.55,
    freckles: 0,
  },
  darkBrown: {
    skin: '#AE7850',
    light: '#DDAE85',
    shade: '#4F2A19',
    blush: '#AD5C45',
    lip: '#8D4F45',
    margin: '#BC7F6B',
    hair: '#1F1512',
    lash: '#1A0F0B',
    sclera: '#F0EAE1',
    iris: { collar: '#422413', middle: '#4F2D17', rim: '#27160C', strand: '#86552C' },
    creaseMm: 8.4,
    slantMm: 0.3,
    lashMm: 3,
    browMm: 5.8,
    archMm: 3.6,
    noseWidth: 1,
    bridge: 1,
    freckles: 0,
  },
  black: {
    skin: '#6E452F',
    light: '#B07F5F',
    shade: '#27130C',
    blush: '#7F3F2E',
    lip: '#5E342E',
    margin: '#96604F',
    hair: '#190F0C',
    lash: '#160B07',
    sclera: '#ECE3D6',
    iris: { collar: '#2B180F', middle: '#301B10', rim: '#1D110B', strand: '#51311C' },
    creaseMm: 8.2,
    slantMm: 0.5,
    lashMm: 2.4,
    browMm: 5,
    archMm: 3,
    noseWidth: 1.14,
    bridge: 0.7,
    freckles: 0,
  },
} satisfies Record<string, Looks>;

/** A face is named after its irises. */
export type FaceId = keyof typeof FACES;

export const FACE_IDS = Object.keys(FACES) as FaceId[];

/** Its pupils are the easiest to see. */
export const DEFAULT_FACE: FaceId = 'blue';

/** From the midline to each pupil. */
export const EYE_OFFSET_MM = 31;
