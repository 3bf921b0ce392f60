import { type ReactNode, useEffect, useRef } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';

import { DRAGGABLE } from '@/device/controls/look';
import { useOnBackground } from '@/device/useOnBackground';
import type { Point } from '@/optics/geometry';
import { useNavigator } from '@/ui/navigation';

import { type Layout, toCells } from '../chart/layout';
import { type Contacts, followContacts } from './contacts';
import type { Touch } from './pen';

/** Android takes a stroke from the screen's edge away, and reports "back" when the finger lifts. */
const STOLEN_BACK_MS = 3000;

/** Takes a finger, pen or mouse over the chart. Give it a new `key` when the eye or the layout changes. */
export function TouchPad({ layout, begin }: { layout: Layout; begin: () => Touch }): ReactNode {
  const navigator = useNavigator();
  const contacts = useRef<Contacts>(null);
  /** The pad's corner on the page. Android measures a moving finger from whichever view it is over. */
  const origin = useRef<Point>({ x: 0, y: 0 });
  const stolenAtMs = useRef(-Infinity);

  const cancel = () => contacts.current?.cancel();
  useOnBackground(cancel);
  useEffect(() => () => contacts.current?.cancel(), []);

  useEffect(() => {
    navigator.setOptions({ gestureEnabled: false });
    const stopListening = navigator.addListener('beforeRemove', (event) => {
      if (contacts.current?.isDown() || performance.now() - stolenAtMs.current < STOLEN_BACK_MS) event.preventDefault();
      stolenAtMs.current = -Infinity;
    });
    return () => {
      stopListening();
      navigator.setOptions({ gestureEnabled: true });
    };
  }, [navigator]);

  const each = (action: 'land' | 'move' | 'lift') => (event: GestureResponderEvent) => {
    for (const { identifier, pageX, pageY } of event.nativeEvent.changedTouches) {
      const point = toCells(layout, { x: pageX - origin.current.x, y: pageY - origin.current.y });
      contacts.current?.[action](identifier, point);
    }
  };

  // A hand may rest through a change of nib, so each stroke begins with the latest.
  const latest = useRef(begin);
  useEffect(() => void (latest.current = begin));

  function grant(event: GestureResponderEvent) {
    cancel();
    const { pageX, pageY, locationX, locationY } = event.nativeEvent.changedTouches[0];
    origin.current = { x: pageX - locationX, y: pageY - locationY };
    contacts.current = followContacts(() => latest.current());
    each('land')(event);
  }

  return (
    <View
      testID="amsler-pad"
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={grant}
      onResponderStart={(event) => each('land')(event)}
      onResponderMove={(event) => each('move')(event)}
      onResponderEnd={(event) => each('lift')(event)}
      onResponderRelease={(event) => {
        each('lift')(event);
        cancel();
      }}
      onResponderTerminate={() => {
        stolenAtMs.current = performance.now();
        cancel();
      }}
      style={[StyleSheet.absoluteFill, DRAGGABLE]}
    />
  );
}
