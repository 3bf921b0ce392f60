import { DEFAULT_FACE, FACE_IDS, type FaceId } from '../face/faces';
import { type Lesion, LesionError, readLesions, writeLesions } from '../physiology/lesions';

/** Who is being examined. */
export interface SetUp {
  lesions: readonly Lesion[];
  face: FaceId;
}

/** A set-up as an address has it. */
interface SetUpParams {
  lesions?: string;
  face?: string;
}

/** The set-up in a link, and each part of it that could not be read. Its default stands in for such a part. */
export function readSetUp(params: SetUpParams): SetUp & { refused: string[] } {
  const refused: string[] = [];
  const face = FACE_IDS.find((id) => id.toLowerCase() === params.face?.trim().toLowerCase());
  if (params.face && !face) refused.push(`face=${params.face}`);
  let lesions: Lesion[] = [];
  try {
    lesions = readLesions(params.lesions ?? '');
  } catch (error) {
    if (!(error instanceof LesionError)) throw error;
    refused.push(error.part);
  }
  return { lesions, face: face ?? DEFAULT_FACE, refused };
}

/** Defaults are left out, to keep a QR code small. */
export const writeSetUp = ({ lesions, face }: SetUp): SetUpParams => ({
  lesions: writeLesions(lesions) || undefined,
  face: face === DEFAULT_FACE ? undefined : face,
});
