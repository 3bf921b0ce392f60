import { useFocusEffect } from '@react-navigation/native';
import { createContext, type ReactNode, useCallback, useContext, useEffect, useState } from 'react';
import { AppState, View } from 'react-native';

import { useOnBackground } from '@/device/useOnBackground';

import { closeGateIfLocked, enterGate, openGate, recheckGate, useGate } from './gate';
import { LockScreen } from './LockScreen';

type Present = [presenting: boolean, setPresenting: (presenting: boolean) => void];

const PresentContext = createContext<Present | null>(null);

/** Lets this one screen be captured and projected, until it is left or the lock closes. It must then show no label. */
export const usePresent = (): Present => useContext(PresentContext)!;

function Opened({ children }: { children: ReactNode }): ReactNode {
  const present = useState(false);
  const [presenting, setPresenting] = present;
  useFocusEffect(useCallback(() => () => setPresenting(false), [setPresenting]));
  // A swipe back would otherwise show the list underneath to the whole room.
  const veiled = useGate((gate) => gate.presenting) && !presenting;
  useEffect(() => {
    if (!presenting) return;
    useGate.setState({ presenting: true });
    return () => useGate.setState({ presenting: false });
  }, [presenting]);
  return (
    <PresentContext value={present}>
      <View style={{ flex: 1, opacity: veiled ? 0 : 1 }}>{children}</View>
    </PresentContext>
  );
}

/** The one gate. It is the outermost part of every route that shows a stored item, and mounts nothing until it opens. */
export function Locked({ children }: { children: ReactNode }): ReactNode {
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

  return open ? <Opened>{children}</Opened> : <LockScreen />;
}
