import ImageDown from 'lucide-react-native/icons/image-down';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Drawing } from '@/device/drawing/painter';
import { Painting } from '@/device/drawing/Painting';
import { Button } from '@/ui/Button';
import { Direction } from '@/ui/Direction';
import { useParams } from '@/ui/navigation';
import { Note } from '@/ui/Note';
import { Column, Footer, Header, Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { useAttempt } from '@/ui/useAttempt';
import { useLayout, useMeasured } from '@/ui/useLayout';

import { describeLesions } from '../chooser/describe';
import { FACE_ASPECT } from '../face/Face';
import { paintFace } from '../face/paintFace';
import { writeLesions } from '../physiology/lesions';
import { NINE_POSITIONS } from './examiner';
import { readSetUp, type SetUp } from './setUp';
import { exportSheet, ninePoses } from './slides';

const GAP_PX = 3;
/** The height of all but the pictures. */
const AROUND_PX = 320;

/** Three rows of three, each row on one surface. */
function Sheet({ lesions, face, widthPx }: SetUp & { widthPx: number }): ReactNode {
  const { t } = useTranslation();
  const { scale } = useWindowDimensions();
  // Large words would break in a third of a phone, and each picture's place tells its position too.
  const { cramped } = useLayout();
  const poses = useMemo(() => ninePoses(lesions), [lesions]);
  const cellPx = Math.floor((widthPx - 2 * GAP_PX) / 3);
  const cell = { widthPx: cellPx, heightPx: Math.ceil(cellPx / FACE_ASPECT) };
  return [0, 3, 6].map((first) => {
    const drawing: Drawing = {
      key: `gaze ${writeLesions(lesions)} ${face} ${first}`,
      widthPx,
      heightPx: cell.heightPx,
      paint(painter) {
        for (const pose of poses.slice(first, first + 3)) {
          paintFace(painter, face, cell, scale, pose);
          painter.translate(cellPx + GAP_PX, 0);
        }
      },
    };
    return (
      <Direction key={first} ltr>
        <View testID="sheet-row" style={{ height: cell.heightPx }}>
          <Painting drawing={drawing} />
        </View>
        <View style={styles.names}>
          {!cramped &&
            NINE_POSITIONS.slice(first, first + 3).map(({ name }) => (
              <Text key={name} variant="caption" tone="muted" centred style={styles.name}>
                {t(`model.position.${name}`)}
              </Text>
            ))}
        </View>
      </Direction>
    );
  });
}

/** The nine positions of gaze at a glance. */
export function SheetScreen(): ReactNode {
  const { t } = useTranslation();
  const params = useParams<'patientSheet'>();
  const setUp = useMemo(() => readSetUp(params), [params]);
  const { heightPx } = useLayout();
  const [room, onLayout] = useMeasured();
  const sharing = useAttempt();
  return (
    <Screen>
      <Header title={t('patient.sheet')} />
      <Column maxWidth={Math.max(640, (heightPx - AROUND_PX) * FACE_ASPECT)}>
        <Text variant="heading" centred style={styles.condition}>
          {describeLesions(setUp.lesions)}
        </Text>
        <View onLayout={onLayout} style={styles.sheet}>
          {room && <Sheet {...setUp} widthPx={room.widthPx} />}
        </View>
        <Text variant="caption" tone="muted" centred>
          {t('patient.stills')}
        </Text>
        <Text variant="caption" tone="muted" centred>
          {t('patient.illustration')}
        </Text>
      </Column>
      <Footer>
        {sharing.failed && <Note caution text={t(sharing.cause ?? 'patient.exportFailed')} />}
        <Button
          kind="primary"
          glyph={ImageDown}
          label={t('patient.export')}
          onPress={() => sharing.run(() => exportSheet(setUp))}
        />
      </Footer>
    </Screen>
  );
}

const styles = StyleSheet.create({
  condition: { marginBottom: 10 },
  sheet: { minHeight: 100, marginHorizontal: -12 },
  names: { flexDirection: 'row', gap: GAP_PX, paddingTop: 2, paddingBottom: 10 },
  name: { flex: 1 },
});
