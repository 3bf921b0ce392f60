import { useFocusEffect } from '@react-navigation/native';
import { type ReactNode, useCallback } from 'react';
import { AppState, View } from 'react-native';

import { useOnBackground } from '@/device/useOnBackground';

import { closeGateIfLocked, enterGate, openGate, recheckGate, useGate } from './gate';
import { LockScreen } from './LockScreen';

interface Props {
  /** Lets this one screen be captured and projected while it is in view. It must show no label. */
  projected?: boolean;
  children: ReactNode;
}

function Opened({ projected, children }: Props): ReactNode {
  useFocusEffect(
    useCallback(() => {
      if (!projected) return;
      useGate.setState({ presenting: true });
      return () => useGate.setState({ presenting: false });
    }, [projected]),
  );
  // The screens underneath would otherwise show to the whole room, as this one comes or goes.
  const veiled = useGate((gate) => gate.presenting) && !projected;
  return <View style={{ flex: 1, opacity: veiled ? 0 : 1 }}>{children}</View>;
}

/** The one gate. It is the outermost part of every route that shows a stored item, and mounts nothing until it opens. */
export function Locked(props: Props): ReactNode {
  const open = useGate((gate) => gate.open);

  useFocusEffect(
    useCallback(() => {
      const leave = enterGate();
      void (useGate.getState().open ? recheckGate() : openGate());
      const subscription = AppState.addEventListener('change', (state) => state === 'active' && void recheckGate());
      return () => {
        subscription.remove();
        leave();
      };
    }, []),
  );
  useOnBackground(closeGateIfLocked);

  return open ? <Opened {...props} /> : <LockScreen />;
}
