import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Painting } from '@/device/drawing/Painting';
import type { Crop } from '@/optics/crop';
import type { Size } from '@/optics/geometry';
import type { Sheet } from '@/storage/recordings';
import type { Position } from '@/tools/gaze/positions';
import { Direction } from '@/ui/Direction';
import { Pressable } from '@/ui/Pressable';
import { SideLabels } from '@/ui/SideLabels';
import { Text } from '@/ui/Text';
import { themedStyles, TOUCH_PX } from '@/ui/theme';
import { useLayout } from '@/ui/useLayout';

import { ROWS } from './sheet';
import type { Stills } from './useFrames';

export const GAP_PX = 3;

/** A part of a frame, filling a size. */
export function Still({
  still,
  crop,
  size,
}: {
  still: NonNullable<Stills[string]>;
  crop: Crop;
  size: Size;
}): ReactNode {
  const [width, height] = [size.widthPx / crop.width, size.heightPx / crop.height];
  const box = { x: -crop.x * width, y: -crop.y * height, width, height };
  const key = `still ${still.atS} ${Object.values(box).join()}`;
  return <Painting drawing={{ ...size, key, paint: (painter) => painter.sprite(still.sprite, box) }} />;
}

interface Props {
  sheet: Sheet;
  stills: Stills;
  /** The size of one picture. */
  cell: Size;
  /** The one that is being adjusted. */
  chosen?: Position;
  onChoose: (position: Position) => void;
}

/** The nine pictures from the examiner's side. Each is a button. */
export function Grid({ sheet, stills, cell, chosen, onChoose }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { largeText } = useLayout();
  const size = { widthPx: Math.floor(cell.widthPx), heightPx: Math.max(1, Math.floor(cell.heightPx)) };
  const box = { width: Math.max(TOUCH_PX, size.widthPx), height: Math.max(TOUCH_PX, size.heightPx) };
  return (
    <Direction ltr style={styles.grid}>
      {!chosen && <SideLabels />}
      {ROWS.map((positions, row) => (
        <View key={row} style={styles.row}>
          {positions.map((position) => {
            const [frame, still] = [sheet[position.name], stills[position.name]];
            const name = t(`model.position.${position.name}`);
            return (
              <Pressable
                key={position.name}
                role="button"
                aria-label={frame ? name : `${name}, ${t('sheet.missing')}`}
                onPress={() => onChoose(position)}
                style={({ pressed }) => [styles.cell, box, pressed && styles.pressed]}
              >
                {frame && still && <Still still={still} crop={frame.crop} size={size} />}
                {!frame && (
                  <Text variant="caption" tone="muted" centred>
                    {largeText || size.widthPx < 100 ? '–' : t('sheet.missing')}
                  </Text>
                )}
                {position === chosen && <View style={styles.chosen} />}
              </Pressable>
            );
          })}
        </View>
      ))}
    </Direction>
  );
}

const useStyles = themedStyles((colours) => ({
  grid: { alignSelf: 'center', maxWidth: '100%', gap: GAP_PX },
  row: { flexDirection: 'row', justifyContent: 'center', gap: GAP_PX },
  cell: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden', backgroundColor: colours.sunken },
  pressed: { opacity: 0.7 },
  chosen: { position: 'absolute', width: '100%', height: '100%', borderWidth: 3, borderColor: colours.accent },
}));
