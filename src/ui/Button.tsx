import type { ReactNode } from 'react';
import { type ViewProps } from 'react-native';

import { type Glyph, Icon } from './Icon';
import { Pressable } from './Pressable';
import { Text } from './Text';
import { RADIUS_PX, themedStyles, TOUCH_PX } from './theme';

export interface ButtonProps {
  label: string;
  onPress: () => void;
  /** A screen has one primary button. */
  kind?: 'primary' | 'outlined' | 'quiet';
  glyph?: Glyph;
  /** Shows the glyph alone. The label is still its name. */
  iconOnly?: boolean;
  mirrors?: boolean;
  disabled?: boolean;
  /** For stepping: each tap counts, however quick. */
  repeats?: boolean;
  style?: ViewProps['style'];
}

export function Button({
  label,
  onPress,
  kind = 'outlined',
  glyph,
  iconOnly,
  mirrors,
  disabled,
  repeats,
  style,
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const tone = kind === 'primary' ? 'onAccent' : 'ink';
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      repeats={repeats}
      onPress={onPress}
      style={({ pressed, hovered }) => [
        styles.button,
        styles[kind],
        iconOnly && styles.square,
        hovered && (kind === 'primary' ? styles.lifted : styles.hovered),
        pressed && (kind === 'primary' ? styles.dimmed : styles.pressed),
        disabled && styles.disabled,
        style,
      ]}
    >
      {glyph && <Icon glyph={glyph} tone={tone} size={iconOnly ? 22 : 18} mirrors={mirrors} />}
      {!iconOnly && (
        <Text variant="label" tone={tone} centred style={styles.label}>
          {label}
        </Text>
      )}
    </Pressable>
  );
}

export function IconButton(props: ButtonProps & { glyph: Glyph }): ReactNode {
  return <Button kind="quiet" iconOnly {...props} />;
}

const useStyles = themedStyles((colours) => ({
  button: {
    minHeight: TOUCH_PX,
    minWidth: TOUCH_PX,
    maxWidth: '100%',
    paddingHorizontal: 14,
    paddingVertical: 6,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    borderRadius: RADIUS_PX,
  },
  primary: { backgroundColor: colours.accent, minHeight: 48 },
  outlined: { borderWidth: 1, borderColor: colours.edge },
  quiet: {},
  square: { paddingHorizontal: 0 },
  label: { flexShrink: 1 },
  hovered: { backgroundColor: colours.sunken },
  lifted: { opacity: 0.92 },
  pressed: { backgroundColor: colours.rule },
  dimmed: { opacity: 0.8 },
  disabled: { opacity: 0.4 },
}));
