import Check from 'lucide-react-native/icons/check';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { pressOnSpace } from '@/device/controls/access';
import { contrast, parseColour } from '@/optics/colour';

import { Pressable } from './Pressable';
import { Text } from './Text';
import { FieldError, Input } from './TextField';
import { themedStyles, TOUCH_PX } from './theme';
import { useLayout } from './useLayout';

const SWATCHES = [
  ['black', '#000000'],
  ['grey', '#808080'],
  ['white', '#FFFFFF'],
  ['yellow', '#FFD23F'],
  ['red', '#E02020'],
  ['green', '#1E9E55'],
  ['blue', '#1F5FD6'],
] as const;

interface Props {
  label: string;
  value: string;
  onChange: (colour: string) => void;
}

/** The common colours at a tap, and any other by its hex code. */
export function ColourControl({ label, value, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { textScale } = useLayout();
  const [typing, setTyping] = useState<{ text: string; applied: string } | null>(null);
  // Reset may change the colour while the field still has the focus.
  const typed = typing?.applied === value ? typing.text : null;
  const [refused, setRefused] = useState(false);
  const error = refused ? t('colour.invalid') : null;

  function pick(colour: string) {
    setTyping(null);
    setRefused(false);
    onChange(colour);
  }

  function finish() {
    if (typed === null) return setTyping(null);
    const colour = parseColour(typed);
    pick(colour ?? value);
    setRefused(!colour);
  }

  function type(text: string) {
    // Three digits may be the start of six, so they count only once the typing ends.
    const colour = text.length >= 6 && parseColour(text);
    setTyping({ text, applied: colour || value });
    if (colour) onChange(colour);
  }

  return (
    <View style={styles.control}>
      <View style={styles.line}>
        <Text aria-hidden style={styles.label}>
          {label}
        </Text>
        <Input
          label={t('colour.code', { label })}
          value={typed ?? value}
          error={error}
          autoCapitalize="characters"
          selectTextOnFocus
          onChangeText={type}
          onBlur={finish}
          style={[styles.code, { width: 16 + 84 * textScale }]}
        />
      </View>
      <FieldError text={error} />
      <View role="radiogroup" aria-label={label} style={styles.swatches}>
        {SWATCHES.map(([name, colour]) => (
          <Pressable
            key={name}
            role="radio"
            aria-label={t(`colour.${name}`)}
            aria-checked={colour === value}
            onPress={() => pick(colour)}
            {...pressOnSpace(() => pick(colour))}
            style={({ pressed }) => [styles.target, pressed && styles.pressed]}
          >
            <View aria-hidden style={[styles.swatch, { backgroundColor: colour }]}>
              {colour === value && <Check size={18} color={contrast(colour, '#000000') > 5 ? '#000000' : '#FFFFFF'} />}
            </View>
          </Pressable>
        ))}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  control: { paddingVertical: 6, gap: 2 },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 12 },
  label: { flexGrow: 1 },
  code: { textAlign: 'center', paddingHorizontal: 2, writingDirection: 'ltr' },
  swatches: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  target: { width: TOUCH_PX, height: TOUCH_PX, alignItems: 'center', justifyContent: 'center' },
  pressed: { opacity: 0.6 },
  swatch: {
    width: 34,
    height: 34,
    borderRadius: 17,
    borderWidth: 1,
    borderColor: colours.edge,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
