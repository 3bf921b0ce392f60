import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { RADIUS_PX, themedStyles } from '@/ui/theme';

export interface Feedback {
  good: boolean;
  title: string;
  /** Why, a sentence or two at a time. */
  reasons: string[];
}

export function FeedbackNote({ good, title, reasons }: Feedback): ReactNode {
  const styles = useStyles();
  return (
    <View role="alert" style={[styles.feedback, !good && styles.wrong]}>
      <Icon glyph={good ? CircleCheck : CircleX} tone={good ? 'ink' : 'accent'} />
      <View style={styles.reasons}>
        <Text variant="heading">{title}</Text>
        {reasons.map((reason) => (
          <Text key={reason}>{reason}</Text>
        ))}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  feedback: { flexDirection: 'row', gap: 10, padding: 12, borderRadius: RADIUS_PX, backgroundColor: colours.sunken },
  wrong: { backgroundColor: colours.accentSoft },
  reasons: { flex: 1, gap: 4 },
}));
