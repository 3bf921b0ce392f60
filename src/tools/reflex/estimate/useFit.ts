import { useDeferredValue, useMemo, useState } from 'react';

import { type Circle, detectPupil, type Picture } from '../detector/detectPupil';
import { onPicture, pupilMm, viewFor, wholeView } from './circles';

type CircleName = 'iris' | 'pupil';

interface Result {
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
  /** The user has moved a circle. Until then the iris circle is a guess, and gives no figure. */
  fitted: boolean;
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
  const [guess] = useState({ ...view, r: Math.round(view.r / 3) });
  const [placed, setPlaced] = useState<Circle | null>(null);
  const [corrected, setCorrected] = useState<Circle | null>(null);
  const [held, setHeld] = useState(false);
  const iris = placed ?? guess;

  // The circle moves first. Detection catches up with its latest place and skips those between.
  const searched = useDeferredValue(placed);
  const proposed = useMemo(
    () => (searched && !corrected ? detectPupil(picture, searched) : null),
    [picture, searched, corrected],
  );
  const result = corrected ? resultOf(iris, corrected) : resultOf(searched ?? iris, proposed);
  const toCorrect = useMemo(() => ({ ...iris, r: iris.r / 3 }), [iris]);

  function move(circle: Circle, holding = false) {
    const moved = onPicture(circle, picture);
    (part === 'iris' ? setPlaced : setCorrected)(moved);
    setHeld(holding);
    if (!holding) setView(viewFor(part === 'iris' ? moved : iris, view));
  }

  return {
    ...{ part, choose, iris, view, held, result, move },
    latestResult: () => (corrected || searched === placed ? result : resultOf(iris, detectPupil(picture, iris))),
    pupil: corrected ?? result?.pupil ?? (part === 'pupil' ? toCorrect : null),
    fitted: placed !== null || corrected !== null,
    byHand: corrected !== null,
    propose() {
      setCorrected(null);
      setPlaced(iris);
    },
  };
}
