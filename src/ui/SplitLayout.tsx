import type { ReactNode } from 'react';
import { View } from 'react-native';

import { themedStyles } from './theme';
import { useLayout } from './useLayout';

const PANEL_PX = 400;

interface Split {
  /** The controls stand beside the picture, and not under it. */
  beside: boolean;
  /** Their width there. */
  panelPx: number;
}

/** Side by side on a screen that lies on its side, and on an upright tablet too if the picture can spare the width. */
export function useSplit(narrowPicture = false): Split {
  const { widthPx, wide, landscape, textScale } = useLayout();
  return { beside: landscape || (wide && narrowPicture), panelPx: Math.min(PANEL_PX * textScale, widthPx * 0.52) };
}

interface Props {
  picture: ReactNode;
  narrowPicture?: boolean;
  /** One of these fixes a height when the two are stacked. Otherwise the controls take what they need, within reason. */
  pictureHeightPx?: number;
  controlsHeightPx?: number;
  /** Beside the picture, for controls that need less than the usual width. */
  controlsWidthPx?: number;
  /** Their words are enlarged this much, for a projector. They widen with them, up to a third of the screen. */
  zoom?: number;
  /** Given here, it stands over the controls when they are beside the picture, which then has the whole height. */
  header?: ReactNode;
  /** The controls. They scroll by themselves, above their `Footer`. */
  children: ReactNode;
}

/** The one layout for a picture and its controls. Turning the device remounts neither. */
export function SplitLayout({
  picture,
  narrowPicture,
  pictureHeightPx,
  controlsHeightPx,
  controlsWidthPx,
  zoom = 1,
  header,
  children,
}: Props): ReactNode {
  const styles = useStyles();
  const { beside, panelPx } = useSplit(narrowPicture);
  const { widthPx, largeText } = useLayout();
  const zoomedPx = Math.max(panelPx, Math.min(zoom * panelPx, widthPx / 3));
  // Large captions take from the picture's share.
  const asNeeded = { maxHeight: largeText ? '50%' : '55%' } as const;
  const fixedPicture = !beside && pictureHeightPx !== undefined;
  const stacked = fixedPicture ? styles.fill : controlsHeightPx ? { height: controlsHeightPx } : asNeeded;
  // A title in large text needs more than the controls' width.
  const headed = beside && Boolean(header) && !largeText;
  const side = headed ? styles.before : styles.after;
  return (
    <>
      {!headed && header}
      <View style={[styles.fill, beside && (headed ? styles.controlsFirst : styles.pictureFirst)]}>
        <View style={[styles.picture, fixedPicture ? { height: pictureHeightPx } : styles.fill]}>{picture}</View>
        <View
          style={
            beside
              ? [side, { width: Math.min(zoomedPx, controlsWidthPx ?? zoomedPx) }]
              : [stacked, !fixedPicture && styles.under]
          }
        >
          {headed && header}
          {children}
        </View>
      </View>
    </>
  );
}

const useStyles = themedStyles((colours) => ({
  fill: { flex: 1 },
  picture: { overflow: 'hidden' },
  pictureFirst: { flexDirection: 'row', borderTopWidth: 1, borderColor: colours.rule },
  controlsFirst: { flexDirection: 'row-reverse' },
  after: { borderStartWidth: 1, borderColor: colours.rule },
  before: { borderEndWidth: 1, borderColor: colours.rule },
  under: { borderTopWidth: 1, borderColor: colours.rule },
}));
