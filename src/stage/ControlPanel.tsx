import { createContext, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { Problems } from '@/ui/Problems';
import { themedStyles } from '@/ui/theme';
import { useLayout } from '@/ui/useLayout';

import { type Box, PANEL_WIDTH_PX } from './placement';
import { type Controls, FADE_MS } from './useControls';

/** What the panel has room for: words on every button, in one row or two, on the main one only, or on none. */
type Room = 'oneRow' | 'twoRows' | 'mainOnly' | 'icons';

export const PanelRoom = createContext<Room | null>(null);

function roomIn({ width, height }: Box, textScale: number): Room {
  const [across, down] = [Math.min(width, PANEL_WIDTH_PX) / textScale, height / textScale];
  if (across >= 440) return 'oneRow';
  if (across >= 300 && down >= 250) return 'twoRows';
  return width >= 220 && across >= 130 ? 'mainOnly' : 'icons';
}

interface Props {
  /** It stands at the bottom of this, and never leaves it. Without one it does not show. */
  area: Box | undefined;
  controls: Pick<Controls, 'visibility' | 'held'>;
  /** Widens it, for words that are enlarged for a projector. */
  zoom?: number;
  /** Always in view, while the children scroll. */
  buttons: ReactNode;
  children: ReactNode;
}

/** A stage's controls. */
export function ControlPanel({ area, controls: { visibility, held }, zoom = 1, buttons, children }: Props): ReactNode {
  const styles = useStyles();
  const { textScale } = useLayout();
  const fading = visibility === 'fading';
  const fade = useAnimatedStyle(() => ({ opacity: fading ? withTiming(0, { duration: FADE_MS }) : 1 }));
  // Once faded they are gone, so that nothing unseen can be pressed.
  const gone = visibility === 'gone' || !area;
  return (
    <View testID="stage-controls" style={[styles.area, area, gone && styles.gone]}>
      <Animated.View style={[styles.panel, { maxWidth: zoom * PANEL_WIDTH_PX }, fading && styles.untouchable, fade]}>
        <PanelRoom value={area ? roomIn(area, textScale) : null}>
          <ScrollView tabIndex={held ? 0 : undefined} style={styles.details} contentContainerStyle={styles.content}>
            <Problems />
            {children}
          </ScrollView>
          <View style={styles.buttons}>{buttons}</View>
        </PanelRoom>
      </Animated.View>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  area: {
    position: 'absolute',
    zIndex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  panel: {
    width: '100%',
    maxHeight: '100%',
    borderRadius: 10,
    borderWidth: 1,
    borderColor: colours.rule,
    backgroundColor: colours.paper,
  },
  details: { flexGrow: 0, flexShrink: 1 },
  content: { paddingHorizontal: 12, paddingTop: 10, gap: 4 },
  buttons: { padding: 12, paddingTop: 8, gap: 8 },
  untouchable: { pointerEvents: 'none' },
  gone: { display: 'none' },
}));
