import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';

import { Direction } from '@/ui/Direction';
import { Text } from '@/ui/Text';

import { EYES, type Pose } from '../physiology/old/pose';
import { Face, type FaceProps } from './Face';

/** The pair, with each eye named under it. */
export function ModelEyes({ pose, widthPx }: FaceProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={{ width: widthPx }}>
      <Face pose={pose} widthPx={widthPx} />
      <Direction ltr style={styles.names}>
        {EYES.map((eye) => (
          <Text key={eye} variant="caption" tone="muted" centred style={styles.name}>
            {t(`model.eye.${eye}`)}
          </Text>
        ))}
      </Direction>
    </View>
  );
}

export function StillEyes({ pose, widthPx }: { pose: Pose; widthPx: number }): ReactNode {
  return <ModelEyes pose={useDerivedValue(() => pose)} widthPx={widthPx} />;
}

const styles = StyleSheet.create({
  names: { flexDirection: 'row', justifyContent: 'space-between', paddingTop: 4 },
  name: { width: '40%' },
});
