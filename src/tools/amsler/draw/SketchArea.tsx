import type { ReactNode } from 'react';

import { ChartArea } from '../chart/ChartArea';
import { coloursOf } from '../chart/shapes';
import type { Stroke } from '../chart/strokes';
import { CellOutline } from './CellCursor';
import { Marks } from './Marks';
import { TouchPad } from './TouchPad';
import type { Sketch } from './useSketch';

const NO_STROKES: Stroke[] = [];

interface Props {
  sketch: Sketch;
}

/** The only part that renders as the finger moves. */
function LiveMarks({ sketch: { live: useSteps, session, layout } }: Props): ReactNode {
  return <Marks live look={session.look} layout={layout} strokes={useSteps()} />;
}

/** The chart with the chosen eye's drawing, which takes touches while `drawing`. */
export function SketchArea({ sketch, drawing }: Props & { drawing: boolean }): ReactNode {
  const { session, layout, draft, nib, cell } = sketch;
  const { look, eye } = session;
  const live = drawing && <LiveMarks sketch={sketch} />;
  return (
    <>
      <ChartArea look={look} layout={layout}>
        {nib === 'missing' && live}
        <Marks look={look} layout={layout} strokes={draft?.strokes ?? NO_STROKES} />
        {nib === 'distorted' && live}
        {drawing && cell && <CellOutline layout={layout} cell={cell} colour={coloursOf(look).ink} />}
      </ChartArea>
      {drawing && (
        <TouchPad
          key={[eye, layout.widthPx, layout.heightPx, layout.cellPx].join()}
          layout={layout}
          begin={sketch.begin}
        />
      )}
    </>
  );
}
