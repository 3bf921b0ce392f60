import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { pressOnSpace } from '@/device/controls/access';
import { Button } from '@/ui/Button';
import { Dialog } from '@/ui/Dialog';
import { Pressable } from '@/ui/Pressable';
import { Text } from '@/ui/Text';
import { RADIUS_PX, themedStyles, TOUCH_PX } from '@/ui/theme';
import { Toggle } from '@/ui/Toggle';

import { FACE_IDS, FACES } from '../face/faces';
import { HELP } from './PatientView';
import type { Place } from './place';

function FaceChoice({ place }: { place: Place }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const chosen = useStore(place, (state) => state.face);
  return (
    <View role="radiogroup" aria-label={t('patient.face.name')} style={styles.faces}>
      {FACE_IDS.map((face) => {
        const { skin, sclera, iris } = FACES[face];
        const choose = () => place.setState({ face });
        return (
          <Pressable
            key={face}
            role="radio"
            aria-label={t(`patient.face.${face}`)}
            aria-checked={face === chosen}
            onPress={choose}
            {...pressOnSpace(choose)}
            style={({ pressed }) => [styles.face, (pressed || face === chosen) && styles.chosen]}
          >
            <View style={[styles.skin, { backgroundColor: skin }]}>
              <View style={[styles.iris, { backgroundColor: iris.middle, borderColor: sclera }]}>
                <View style={styles.pupil} />
              </View>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}

interface Props {
  place: Place;
  onClose: () => void;
  /** Further rows. */
  children?: ReactNode;
}

/** Switches each kind of help, and chooses the face. */
export function HelpDialog({ place, onClose, children }: Props): ReactNode {
  const { t } = useTranslation();
  const help = useStore(place, (state) => state.help);
  return (
    <Dialog
      title={t('patient.help.name')}
      onClose={onClose}
      actions={<Button kind="primary" label={t('common.done')} onPress={onClose} />}
    >
      <View>
        {HELP.map((kind) => (
          <Toggle
            key={kind}
            label={t(`patient.help.${kind}`)}
            detail={t(`patient.help.${kind}Detail`)}
            value={help.includes(kind)}
            onChange={(on) => place.setState({ help: on ? [...help, kind] : help.filter((each) => each !== kind) })}
          />
        ))}
        {children}
      </View>
      <FaceChoice place={place} />
      <Text variant="caption" tone="muted">
        {t('patient.illustration')}
      </Text>
    </Dialog>
  );
}

const useStyles = themedStyles((colours) => ({
  faces: { flexDirection: 'row', marginHorizontal: -4 },
  face: {
    flex: 1,
    height: TOUCH_PX + 10,
    padding: 2,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: RADIUS_PX + 4,
  },
  chosen: { borderColor: colours.ink },
  skin: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS_PX },
  iris: { width: 26, height: 26, alignItems: 'center', justifyContent: 'center', borderRadius: 13, borderWidth: 2 },
  pupil: { width: 8, height: 8, borderRadius: 4, backgroundColor: '#000000' },
}));
