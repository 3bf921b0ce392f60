import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { display } from '@/device/screen/display';
import { formatIn, PX, symbolOf } from '@/i18n/units';
import { CARD, PX_PER_MM, scaleFromCard } from '@/optics/card';
import { clamp } from '@/optics/geometry';
import { clearCalibration, saveCalibration, useScale, useDisplayZoom } from '@/storage/calibration';
import { settings, useSettings } from '@/storage/settings';
import { Button, IconButton } from '@/ui/Button';
import { Direction } from '@/ui/Direction';
import { useNavigator } from '@/ui/navigation';
import { Note } from '@/ui/Note';
import { Header, Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { Input } from '@/ui/TextField';
import { MARGIN_PX } from '@/ui/theme';
import { useLayout, useMeasured } from '@/ui/useLayout';
import { useNumberText } from '@/ui/useNumberText';

import { CardOutline } from './CardOutline';

/** What can be drawn and typed. Save applies the stricter rule of what a real card can measure. */
const LENGTH_PX = { min: 1, max: 9999 };

/** The longest that a card and its handle are on a phone. */
const SMALL_CARD_PX = 600;

/** The strip beside a card on a turned phone cannot widen, so its label cannot grow. */
const STRIP_LABEL = { allowFontScaling: false, style: { fontSize: 13, lineHeight: 18 } };

/** In a window shorter than the card, larger words would run over its handle. */
const SHORT_WORDS = { allowFontScaling: false, style: { fontSize: 20, lineHeight: 27 } };

const lengthAt = (pxPerMm: number) => Math.round(pxPerMm * CARD.lengthMm);

export function CalibrationScreen(): ReactNode {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const { widthPx, heightPx, textScale, largeText } = useLayout();
  const [area, onLayout] = useMeasured();
  const { pxPerMm } = useScale();
  const zoom = useDisplayZoom();
  const hasCalibration = useSettings((state) => state.pxPerMm !== null);
  const [lengthPx, setLengthPx] = useState(lengthAt(pxPerMm));
  /** What was last done to the outline. Nothing is stored before Save. */
  const [state, setState] = useState<'resized' | 'reset' | 'refused'>('resized');

  function resize(px: number) {
    setLengthPx(clamp(px, LENGTH_PX.min, LENGTH_PX.max));
    setState('resized');
  }
  const typed = useNumberText({ value: lengthPx, ...LENGTH_PX, unit: PX, onChange: resize });

  async function save() {
    const scale = typed.error ? null : scaleFromCard(lengthPx);
    if (state === 'reset') {
      if (await clearCalibration()) navigator.goBack();
    } else if (scale === null) setState('refused');
    else if (await saveCalibration(scale)) navigator.goBack();
  }

  function reset() {
    resize(lengthAt(display.nominalPxPerMm));
    if (hasCalibration) setState('reset');
  }

  async function turnOnProjector() {
    if (await settings.update({ projector: true })) navigator.goBack();
  }

  // A card is longer than a phone is wide, so it lies along the long side. On a phone it needs all of that side but a
  // strip for the controls, and the words go inside the outline.
  const screen = display.screen();
  const small = screen.shortPx < 600;
  const upright = small ? widthPx <= screen.shortPx + 1 : heightPx >= widthPx;
  const cropped = area !== null && lengthPx > (upright ? area.heightPx : area.widthPx);
  const range = {
    min: formatIn(PX, Math.ceil(PX_PER_MM.min * CARD.lengthMm)),
    max: formatIn(PX, lengthAt(PX_PER_MM.max)),
  };
  const instructions = t(cropped ? 'calibration.matchWidth' : 'calibration.instructions');
  // No phone has pixels so large.
  const tooShort = state === 'refused' && !typed.error && !small && lengthPx < PX_PER_MM.min * CARD.lengthMm;

  function guidance() {
    if (state === 'reset') return <Note text={t('calibration.resetDetail')} />;
    if (zoom) return <Note caution title={t(`gauge.${zoom}`)} text={t('calibration.zoomedDetail')} />;
    if (tooShort) {
      return (
        <Note caution title={t('calibration.mismatch')} text={t('calibration.coarse', range)}>
          <Button label={t('calibration.useProjector')} onPress={() => void turnOnProjector()} />
        </Note>
      );
    }
    if (state === 'refused' || typed.error)
      return <Note caution title={t('calibration.mismatch')} text={t('calibration.mismatchDetail', range)} />;
    return (
      <Text
        tone="muted"
        variant={largeText ? 'caption' : 'body'}
        {...(largeText && upright && heightPx < SMALL_CARD_PX && SHORT_WORDS)}
      >
        {instructions}
      </Text>
    );
  }

  const words = (
    <View style={small ? [styles.inside, !upright && styles.insideAcross] : styles.above}>
      <Header title={t('calibration.name')}>
        <IconButton glyph={RotateCcw} label={t('calibration.reset')} onPress={reset} />
      </Header>
      <View style={[styles.words, !tooShort && styles.untouchable]}>{guidance()}</View>
    </View>
  );

  return (
    <Screen>
      {!small && words}
      <Direction ltr style={[styles.body, !upright && styles.across, !small && styles.roomy]}>
        <View testID="card-area" style={styles.body} onLayout={onLayout}>
          {area && <CardOutline {...{ area, upright, lengthPx }} onChange={resize} />}
          {small && <Direction style={styles.overlay}>{words}</Direction>}
        </View>
        <View
          style={[
            styles.controls,
            upright
              ? styles.controlRow
              : [styles.controlColumn, { width: small ? clamp(widthPx - SMALL_CARD_PX, 86, 120) : 180 }],
          ]}
        >
          <IconButton
            kind="outlined"
            repeats
            glyph={Minus}
            label={t('calibration.shorter')}
            onPress={() => resize(lengthPx - 1)}
          />
          <View style={upright && { width: 28 + 76 * textScale }}>
            <Text aria-hidden variant="caption" tone="muted" centred {...(small && !upright && STRIP_LABEL)}>
              {`${t('calibration.length')} (${symbolOf(PX)})`}
            </Text>
            <Input label={t('calibration.length')} {...typed} style={styles.input} />
          </View>
          <IconButton
            kind="outlined"
            repeats
            glyph={Plus}
            label={t('calibration.longer')}
            onPress={() => resize(lengthPx + 1)}
          />
          <Button
            kind="primary"
            {...(small && (!upright || largeText) && { glyph: Check, iconOnly: true })}
            label={t('common.save')}
            disabled={zoom !== null && state !== 'reset'}
            onPress={() => void save()}
            style={upright && styles.save}
          />
        </View>
      </Direction>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  across: { flexDirection: 'row' },
  roomy: { width: '100%', maxWidth: 900, maxHeight: 760, alignSelf: 'center', padding: MARGIN_PX },
  above: { width: '100%', maxWidth: 900, alignSelf: 'center' },
  overlay: { position: 'absolute', width: '100%', height: '100%', pointerEvents: 'box-none' },
  inside: { alignSelf: 'center', width: 290, paddingTop: 6, pointerEvents: 'box-none' },
  insideAcross: { alignSelf: 'auto', width: 420, marginTop: 48, marginHorizontal: 12 },
  words: { paddingHorizontal: MARGIN_PX },
  untouchable: { pointerEvents: 'none' },
  controls: { gap: 8, padding: 4, justifyContent: 'center' },
  controlRow: { flexDirection: 'row', alignItems: 'flex-end', paddingHorizontal: MARGIN_PX },
  controlColumn: { flexDirection: 'column' },
  input: { textAlign: 'center', paddingHorizontal: 2 },
  save: { flex: 1, maxWidth: 260 },
});
