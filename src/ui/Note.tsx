import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Announcement } from '@/device/controls/Announcement';

import { Icon } from './Icon';
import { Text } from './Text';
import { RADIUS_PX, themedStyles } from './theme';

interface Props {
  title?: string;
  text: string;
  /** A caution is announced by screen readers when it appears. */
  caution?: boolean;
  /** Buttons that act on it. */
  children?: ReactNode;
}

export function Note({ title, text, caution, children }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View
      {...(caution && { role: 'alert', 'aria-live': 'assertive' })}
      style={[styles.note, caution && styles.caution]}
    >
      {caution && <Announcement text={title ? `${title}. ${text}` : text} />}
      <Icon glyph={caution ? TriangleAlert : Info} tone={caution ? 'accent' : 'muted'} size={18} />
      <View style={styles.body}>
        {title ? <Text variant="label">{title}</Text> : null}
        <Text variant="caption">{text}</Text>
        {children ? <View style={styles.actions}>{children}</View> : null}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  note: {
    flexDirection: 'row',
    gap: 10,
    padding: 12,
    marginVertical: 6,
    borderRadius: RADIUS_PX,
    backgroundColor: colours.sunken,
  },
  caution: { backgroundColor: colours.accentSoft },
  body: { flex: 1, gap: 2 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 8, marginTop: 6 },
}));
