import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Painting } from '@/device/drawing/Painting';
import { Direction } from '@/ui/Direction';

import type { Look } from '../preset';
import type { Layout } from './layout';
import { patternDrawing } from './paint';
import { coloursOf } from './shapes';

interface Props {
  look: Look;
  layout: Layout;
  /** Marks, which lie between the ground and the lines. */
  children?: ReactNode;
}

/** A chart that fills its parent, whose size the layout has. It takes no touches. */
export function ChartArea({ look, layout, children }: Props): ReactNode {
  const { t } = useTranslation();
  const { scale } = useWindowDimensions();
  return (
    <Direction
      ltr
      accessible
      role="img"
      aria-label={t(`amsler.pattern.${look.pattern}`)}
      testID="amsler-chart"
      style={[StyleSheet.absoluteFill, styles.area, { backgroundColor: coloursOf(look).ground }]}
    >
      {children}
      <View style={StyleSheet.absoluteFill}>
        <Painting drawing={patternDrawing(look, layout, scale)} />
      </View>
    </Direction>
  );
}

const styles = StyleSheet.create({ area: { overflow: 'hidden', pointerEvents: 'none' } });
