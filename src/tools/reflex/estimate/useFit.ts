import { useDeferredValue, useMemo, useState } from 'react';

import { type Circle, detectPupil, type Picture } from '../detector/detectPupil';
import { onPicture, pupilMm, viewFor, wholeView } from './circles';

type CircleName = 'iris' | 'pupil';

export interface Result {
  iris: Circle;
  pupil: Circle;
  mm: number;
}

export interface Fit {
  /** The circle that gestures and buttons move. */
  part: CircleName;
  choose(part: CircleName): void;
  iris: Circle;
  /** The outline to draw, if there is one. */
  pupil: Circle | null;
  /** The part of the picture that is in sight. */
  view: Circle;
  /** The iris circle is the ruler, and its size is a guess until the user has `sized` it. Only then is there a figure. */
  progress: 'untouched' | 'placed' | 'sized';
  byHand: boolean;
  /** A gesture had hold of the chosen circle when it last moved. */
  held: boolean;
  result: Result | null;
  /** The result for the circles where they are now, which `result` may trail by a search. */
  latestResult(): Result | null;
  /** Moves the chosen circle. The view stays still for as long as a gesture is `holding` it. */
  move(circle: Circle, holding?: boolean): void;
  /** Drops the correction by hand. */
  propose(): void;
}

function resultOf(iris: Circle, pupil: Circle | null): Result | null {
  const mm = pupilMm(pupil, iris);
  return pupil && mm !== null ? { iris, pupil, mm } : null;
}

/** The two circles on a frozen frame, in its pixels, and the figure that follows from them. */
export function useFit(picture: Picture): Fit {
  const [part, choose] = useState<CircleName>('iris');
  const [view, setView] = useState(() => wholeView(picture));
  const [guess] = useState({ ...view, r: Math.round(0.3 * view.r) });
  const [placed, setPlaced] = useState<Circle | null>(null);
  const [corrected, setCorrected] = useState<Circle | null>(null);
  const [sized, setSized] = useState(false);
  const [held, setHeld] = useState(false);
  const iris = placed ?? guess;

  // The circle moves first. Detection catches up with its latest place and skips those between.
  const searched = useDeferredValue(sized ? placed : null);
  const proposed = useMemo(
    () => (searched && !corrected ? detectPupil(picture, searched) : null),
    [picture, searched, corrected],
  );
  const result = corrected ? resultOf(iris, corrected) : resultOf(searched ?? iris, proposed);
  const toCorrect = useMemo(() => ({ ...iris, r: iris.r / 3 }), [iris]);

  function move(circle: Circle, holding = false) {
    if (part === 'pupil' && !sized) return;
    const moved = onPicture(circle, picture);
    if (part === 'iris' && moved.r !== iris.r) setSized(true);
    (part === 'iris' ? setPlaced : setCorrected)(moved);
    setHeld(holding);
    if (!holding) setView(viewFor(part === 'iris' ? moved : iris, view));
  }

  return {
    ...{ part, choose, iris, view, held, result, move },
    latestResult: () =>
      !sized || corrected || searched === placed ? result : resultOf(iris, detectPupil(picture, iris)),
    pupil: corrected ?? result?.pupil ?? (part === 'pupil' && sized ? toCorrect : null),
    progress: sized ? 'sized' : placed ? 'placed' : 'untouched',
    byHand: corrected !== null,
    propose: () => setCorrected(null),
  };
}
