import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactNode, useId } from 'react';

import { captionedProps } from '@/device/controls/access';

import { Direction } from './Direction';
import { Icon } from './Icon';
import { Pressable, type PressableProps } from './Pressable';
import { Text } from './Text';
import { themedStyles } from './theme';
import { useLayout } from './useLayout';

export interface RowProps extends Omit<PressableProps, 'style' | 'children'> {
  label: string;
  detail?: string;
  /** Sets the label in the heading face, for the rows that a screen is about. Their picture gives way to large text. */
  prominent?: boolean;
  leading?: ReactNode;
  /** A chevron unless given. */
  trailing?: ReactNode;
}

/** One ruled line of a list. */
export function Row({ label, detail, prominent, leading, trailing, ...pressable }: RowProps): ReactNode {
  const styles = useStyles();
  const { cramped } = useLayout();
  const named = captionedProps(label, detail, useId());
  return (
    <Pressable
      role="button"
      {...(!pressable['aria-label'] && named.control)}
      {...pressable}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      {!(prominent && cramped) && leading}
      {/* A row in another language still lines up with the rest. */}
      <Direction style={styles.words}>
        <Text variant={prominent ? 'heading' : 'body'}>{label}</Text>
        {detail ? (
          <Text {...named.caption} variant="caption" tone="muted">
            {detail}
          </Text>
        ) : null}
      </Direction>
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
