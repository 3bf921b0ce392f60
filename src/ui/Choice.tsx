import type { ReactNode } from 'react';
import { View } from 'react-native';

import { pressOnSpace } from '@/device/controls/access';

import { Direction } from './Direction';
import { type Glyph, Icon } from './Icon';
import { Pressable } from './Pressable';
import { Text } from './Text';
import { RADIUS_PX, themedStyles, TOUCH_PX } from './theme';

export interface Option<T> {
  value: T;
  label: string;
  /** Shown instead of the label, which stays its name. */
  glyph?: Glyph;
  /** It takes a row to itself, whatever the `columns`. */
  wholeRow?: boolean;
}

interface Props<T> {
  label: string;
  /** For options that speak for themselves. The group keeps its name. */
  hideLabel?: boolean;
  /** Keeps the options in order in every language, for those that mean left and right. */
  ltr?: boolean;
  /** Sets the options out in even rows of this many. */
  columns?: number;
  options: readonly Option<T>[];
  value: T;
  onChange: (value: T) => void;
}

/** One of a few options, all in view. They wrap onto more lines when the words need it. */
export function Choice<T>({ label, hideLabel, ltr, columns, options, value, onChange }: Props<T>): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.choice}>
      {!hideLabel && <Text aria-hidden>{label}</Text>}
      <Direction ltr={ltr} role="radiogroup" aria-label={label} style={styles.group}>
        {options.map((option) => {
          const chosen = option.value === value;
          const choose = () => onChange(option.value);
          const tone = chosen ? 'paper' : 'ink';
          return (
            <Pressable
              key={String(option.value)}
              role="radio"
              aria-label={option.label}
              aria-checked={chosen}
              onPress={choose}
              {...pressOnSpace(choose)}
              style={({ pressed, hovered }) => [
                styles.option,
                columns ? { flexBasis: `${100 / (option.wholeRow ? 1 : columns) - 1}%` } : null,
                (pressed || hovered) && styles.pressed,
                chosen && styles.chosen,
              ]}
            >
              {option.glyph ? (
                <Icon glyph={option.glyph} tone={tone} />
              ) : (
                <Text variant="label" tone={tone} centred>
                  {option.label}
                </Text>
              )}
            </Pressable>
          );
        })}
      </Direction>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  choice: { gap: 6, paddingVertical: 6 },
  // The gap keeps options apart once they wrap.
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: 2 },
  option: {
    flexGrow: 1,
    minWidth: TOUCH_PX,
    maxWidth: '100%',
    minHeight: TOUCH_PX,
    paddingHorizontal: 6,
    paddingVertical: 4,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS_PX,
    backgroundColor: colours.sunken,
  },
  pressed: { backgroundColor: colours.rule },
  chosen: { backgroundColor: colours.ink },
}));
