import type { ReactNode } from 'react';
import { View } from 'react-native';

import { pressOnSpace } from '@/device/controls/access';

import { type Glyph, Icon } from './Icon';
import { Pressable } from './Pressable';
import { Row } from './Row';
import { Text } from './Text';
import { RADIUS_PX, themedStyles, TOUCH_PX } from './theme';

interface Props {
  label: string;
  detail?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

function Track({ on }: { on: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.track, on && styles.trackOn]}>
      <View style={[styles.thumb, on && styles.thumbOn]} />
    </View>
  );
}

/** A switch whose whole row is the target. */
export function Toggle({ label, detail, value, onChange }: Props): ReactNode {
  const flip = () => onChange(!value);
  return (
    <Row
      role="switch"
      aria-checked={value}
      label={label}
      detail={detail}
      onPress={flip}
      {...pressOnSpace(flip)}
      trailing={<Track on={value} />}
    />
  );
}

interface SmallProps extends Pick<Props, 'value' | 'onChange'> {
  name: string;
  /** A word of its name, or a glyph. */
  label: string | Glyph;
}

/** A switch the size of a button, to stand beside one. */
export function SmallToggle({ name, label, value, onChange }: SmallProps): ReactNode {
  const styles = useStyles();
  const flip = () => onChange(!value);
  return (
    <Pressable
      role="switch"
      aria-label={name}
      aria-checked={value}
      onPress={flip}
      {...pressOnSpace(flip)}
      style={({ pressed }) => [styles.small, pressed && styles.pressed]}
    >
      {typeof label === 'string' ? <Text variant="label">{label}</Text> : <Icon glyph={label} />}
      <Track on={value} />
    </Pressable>
  );
}

const useStyles = themedStyles((colours) => ({
  small: {
    minHeight: TOUCH_PX,
    paddingEnd: 6,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    borderRadius: RADIUS_PX,
  },
  pressed: { backgroundColor: colours.sunken },
  track: { width: 48, padding: 3, borderRadius: 14, borderWidth: 1, borderColor: colours.edge, flexDirection: 'row' },
  trackOn: { backgroundColor: colours.ink, borderColor: colours.ink, justifyContent: 'flex-end' },
  thumb: { width: 20, height: 20, borderRadius: 10, backgroundColor: colours.edge },
  thumbOn: { backgroundColor: colours.paper },
}));
