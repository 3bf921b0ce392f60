import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Icon } from '@/ui/Icon';
import { Pressable } from '@/ui/Pressable';
import { Text } from '@/ui/Text';
import { COLUMN, RADIUS_PX, themedStyles, TOUCH_PX } from '@/ui/theme';

import { Chooser } from '../chooser/Chooser';
import { describeLesions } from '../chooser/describe';
import type { Lesion } from '../physiology/lesions';
import type { Place } from './place';
import { writeSetUp } from './setUp';

function ConditionButton({ lesions, onPress }: { lesions: readonly Lesion[]; onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const name = describeLesions(lesions);
  const condition = lesions.length > 0 ? name : t('patient.chooseCondition', { condition: name });
  return (
    <View style={styles.column}>
      <Pressable
        role="button"
        aria-label={t('patient.conditionIs', { condition })}
        onPress={onPress}
        style={({ pressed, hovered }) => [styles.button, (pressed || hovered) && styles.pressed]}
      >
        <Text variant="label" style={styles.name}>
          {condition}
        </Text>
        <Icon glyph={ChevronDown} size={18} />
      </Pressable>
    </View>
  );
}

/** A button that says what the patient has, and the chooser that it opens, which must outlast a turn of the device. */
export function useChooser(place: Place): Record<'button' | 'dialog', ReactNode> {
  const [open, setOpen] = useState(false);
  const { lesions, face } = useStore(place);
  return {
    button: <ConditionButton lesions={lesions} onPress={() => setOpen(true)} />,
    dialog: open && (
      <Chooser
        lesions={lesions}
        onChange={(chosen) => place.setState({ lesions: chosen })}
        linkParams={{ face: writeSetUp({ lesions, face }).face }}
        onClose={() => setOpen(false)}
      />
    ),
  };
}

const useStyles = themedStyles((colours) => ({
  column: { ...COLUMN, paddingTop: 2, paddingBottom: 8 },
  button: {
    minHeight: TOUCH_PX,
    paddingHorizontal: 12,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    borderWidth: 1,
    borderColor: colours.edge,
    borderRadius: RADIUS_PX,
    backgroundColor: colours.card,
  },
  pressed: { backgroundColor: colours.sunken },
  name: { flex: 1 },
}));
