import { type ReactNode, useEffect, useRef } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';

import { DRAGGABLE } from '@/device/controls/look';
import { useOnBackground } from '@/device/useOnBackground';
import type { Point } from '@/optics/geometry';
import { useNavigator } from '@/ui/navigation';

import { type Layout, toCells } from '../chart/layout';
import type { Touch } from './pen';

/** Android takes a stroke from the screen's edge away, and reports "back" when the finger lifts. */
const STOLEN_BACK_MS = 3000;

interface Down {
  touch: Touch;
  identifier: number;
  /** The pad's corner on the page. Android measures a moving finger from whichever view it is over. */
  origin: Point;
}

/** Takes a finger, pen or mouse over the chart. Give it a new `key` when the eye or the layout changes. */
export function TouchPad({ layout, begin }: { layout: Layout; begin: () => Touch }): ReactNode {
  const navigator = useNavigator();
  const down = useRef<Down>(null);
  const stolenAtMs = useRef(-Infinity);

  function end(how: 'lift' | 'cancel') {
    down.current?.touch[how]();
    down.current = null;
  }
  useOnBackground(() => end('cancel'));
  useEffect(() => () => end('cancel'), []);

  useEffect(() => {
    navigator.setOptions({ gestureEnabled: false });
    const stopListening = navigator.addListener('beforeRemove', (event) => {
      if (down.current || performance.now() - stolenAtMs.current < STOLEN_BACK_MS) event.preventDefault();
      stolenAtMs.current = -Infinity;
    });
    return () => {
      stopListening();
      navigator.setOptions({ gestureEnabled: true });
    };
  }, [navigator]);

  /** Only the finger that landed first draws, so a hand that brushes the screen leaves no mark. */
  const ownOf = ({ nativeEvent }: GestureResponderEvent) =>
    nativeEvent.changedTouches.find(({ identifier }) => identifier === down.current?.identifier);

  function move(event: GestureResponderEvent) {
    const finger = ownOf(event);
    if (!finger || !down.current) return;
    const { touch, origin } = down.current;
    touch.moveTo(toCells(layout, { x: finger.pageX - origin.x, y: finger.pageY - origin.y }));
  }

  function land(event: GestureResponderEvent) {
    end('cancel');
    const { identifier, pageX, pageY, locationX, locationY } = event.nativeEvent.changedTouches[0];
    down.current = { touch: begin(), identifier, origin: { x: pageX - locationX, y: pageY - locationY } };
    move(event);
  }

  return (
    <View
      testID="amsler-pad"
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={land}
      onResponderMove={move}
      onResponderEnd={(event) => ownOf(event) && end('lift')}
      onResponderRelease={() => end('lift')}
      onResponderTerminate={() => {
        stolenAtMs.current = performance.now();
        end('cancel');
      }}
      style={[StyleSheet.absoluteFill, DRAGGABLE]}
    />
  );
}
