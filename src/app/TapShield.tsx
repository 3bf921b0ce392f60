import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const DOUBLE_TAP_MS = 400;

/** Covers the foot of the screen for a moment. A link may put Start just where "I understand" was tapped twice. */
export function TapShield(): ReactNode {
  const [over, setOver] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setOver(true), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return !over && <View onStartShouldSetResponder={() => true} style={styles.shield} />;
}

const styles = StyleSheet.create({ shield: { position: 'absolute', bottom: 0, width: '100%', height: 120 } });
