import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';
import { themedStyles } from './theme';

interface Props {
  title: string;
  children: ReactNode;
}

/** A heading over a strong rule. */
export function Section({ title, children }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      <View style={styles.head}>
        <Text role="heading" aria-level={2} variant="heading">
          {title}
        </Text>
      </View>
      {children}
    </View>
  );
}

/** A section for rare options, closed until it is asked for. */
export function Fold({ title, startsOpen = false, children }: Props & { startsOpen?: boolean }): ReactNode {
  const styles = useStyles();
  const [open, setOpen] = useState(startsOpen);
  return (
    <View>
      <Row
        label={title}
        aria-expanded={open}
        onPress={() => setOpen(!open)}
        trailing={<Icon glyph={open ? ChevronUp : ChevronDown} tone="muted" size={18} />}
      />
      {open && <View style={styles.folded}>{children}</View>}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  section: { marginTop: 20 },
  head: { paddingBottom: 6, marginBottom: 2, borderBottomWidth: 1, borderColor: colours.ink },
  folded: { paddingVertical: 6 },
}));
