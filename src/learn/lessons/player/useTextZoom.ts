import { useSettings } from '@/storage/settings';
import { useLayout } from '@/ui/useLayout';

/** The screen on which words have their usual size. On a projector, body text is then a 28th of the picture's height. */
/** Up to this size of window, words keep their own size. */
const USUAL = { projector: { widthPx: 640, heightPx: 440 }, desk: { widthPx: 900, heightPx: 640 } };

/** How much a lesson's words are enlarged, so that the back row can read them. */
export function useTextZoom(): number {
  const { widthPx, heightPx, textScale } = useLayout();
  const usual = USUAL[useSettings((state) => state.projector) ? 'projector' : 'desk'];
  return Math.max(1, Math.min(widthPx / usual.widthPx, heightPx / usual.heightPx) / textScale);
}
