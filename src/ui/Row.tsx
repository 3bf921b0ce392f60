import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Pressable, type PressableProps, View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { themedStyles } from './theme';

export interface RowProps extends Omit<PressableProps, 'style' | 'children'> {
  label: string;
  detail?: string;
  /** Sets the label in the heading face, for the rows that a screen is about. */
  prominent?: boolean;
  leading?: ReactNode;
  /** A chevron unless given. */
  trailing?: ReactNode;
}

/** One ruled line of a list. */
export function Row({ label, detail, prominent, leading, trailing, ...pressable }: RowProps): ReactNode {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      aria-label={label}
      accessibilityHint={detail}
      {...pressable}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      {leading}
      <View style={styles.words}>
        <Text variant={prominent ? 'heading' : 'body'}>{label}</Text>
        {detail ? (
          <Text variant="caption" tone="muted">
            {detail}
          </Text>
        ) : null}
      </View>
      {trailing ?? <Icon glyph={ChevronRight} tone="muted" size={18} mirrors />}
    </Pressable>
  );
}

const useStyles = themedStyles((colours) => ({
  row: {
    minHeight: 52,
    paddingVertical: 8,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    borderBottomWidth: 1,
    borderColor: colours.rule,
  },
  words: { flex: 1 },
  pressed: { backgroundColor: colours.sunken },
}));
