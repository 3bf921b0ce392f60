import type { ReactNode } from 'react';
import { View } from 'react-native';

import { pressOnSpace } from '@/device/controls/access';

import { Row } from './Row';
import { themedStyles } from './theme';

interface Props {
  label: string;
  detail?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** A switch whose whole row is the target. */
export function Toggle({ label, detail, value, onChange }: Props): ReactNode {
  const styles = useStyles();
  const flip = () => onChange(!value);
  return (
    <Row
      role="switch"
      aria-checked={value}
      label={label}
      detail={detail}
      onPress={flip}
      {...pressOnSpace(flip)}
      trailing={
        <View style={[styles.track, value && styles.trackOn]}>
          <View style={[styles.thumb, value && styles.thumbOn]} />
        </View>
      }
    />
  );
}

const useStyles = themedStyles((colours) => ({
  track: { width: 48, padding: 3, borderRadius: 14, borderWidth: 1, borderColor: colours.edge, flexDirection: 'row' },
  trackOn: { backgroundColor: colours.ink, borderColor: colours.ink, justifyContent: 'flex-end' },
  thumb: { width: 20, height: 20, borderRadius: 10, backgroundColor: colours.edge },
  thumbOn: { backgroundColor: colours.paper },
}));
