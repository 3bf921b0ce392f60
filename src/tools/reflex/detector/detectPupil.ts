import { splitChannels } from './channels';
import { findEdges } from './edges';
import { removeGlints } from './glints';
import { findIrisCentre, rimSupport } from './limbus';
import { samplePatch, toPicture } from './patch';
import { refineCircle } from './refine';
import { searchCircles } from './search';
import type { Circle, Picture } from './types';
import { tallyVotes, visibleSupport } from './votes';

export type { Circle, Picture } from './types';

/** With less of a rim, the circle holds no iris, and a dark spot in it is no pupil. */
const MIN_RIM = 0.28;

/** An outline that lies almost wholly under glare is the glint's own. */
const MIN_VISIBLE = 0.08;

/** Below this score an outline is no better than what lashes, a lid's crease or noise produce by chance. */
const MIN_SCORE = 0.13;

/** With a smaller lead, a circle of quite another size fits about as well, and either figure would be a guess. */
const MIN_LEAD = 0.03;

/** In a smaller iris one pixel is about a millimetre. */
const MIN_IRIS_RADIUS_PX = 6;

/**
 * Finds the pupil's outline inside a roughly fitted iris circle, in the picture's pixels. Returns null when no outline
 * is credible. The picture should be upright. The method is described in docs/pupil-estimate.md.
 */
export function detectPupil(picture: Picture, iris: Circle): Circle | null {
  const { width, height, rgba } = picture;
  if (rgba.length !== 4 * width * height) {
    throw new RangeError(
      `A ${width} × ${height} picture needs ${4 * width * height} bytes of RGBA, not ${rgba.length}.`,
    );
  }
  if (!rgba.length || !Number.isFinite(iris.cx + iris.cy + iris.r) || iris.r < MIN_IRIS_RADIUS_PX) return null;

  const patch = samplePatch(picture, iris);
  const glare = removeGlints(patch);
  const { darkPupil, redEye, red, green } = splitChannels(patch);
  // In red, skin and a shaded white of the eye are both light, so a narrowed eye still shows its rim.
  if (rimSupport(red.tone, patch.inPicture) < MIN_RIM) return null;
  const irisCentre = findIrisCentre(green.tone);

  const hypotheses = redEye ? [darkPupil, [redEye]] : [darkPupil];
  const { candidate, edges } = hypotheses
    .map((channels) => {
      const edges = channels.map((channel) => findEdges(channel, patch.inPicture, glare));
      return { edges, candidate: searchCircles(tallyVotes(edges, glare), irisCentre) };
    })
    .reduce((a, b) => (b.candidate.score > a.candidate.score ? b : a));

  if (candidate.score < MIN_SCORE || candidate.lead < MIN_LEAD) return null;
  if (visibleSupport(edges, candidate) < MIN_VISIBLE) return null;
  return toPicture(refineCircle(candidate, edges), iris);
}
