import ArrowUpFromLine from 'lucide-react-native/icons/arrow-up-from-line';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { type Eye, EYES } from '@/optics/eye';
import { Button } from '@/ui/Button';
import { themedStyles } from '@/ui/theme';

import type { Lesion } from '../physiology/lesions';
import type { Examiner } from './examiner';
import { droopingLids, liftOf } from './lids';

interface Props {
  lesions: readonly Lesion[];
  examiner: Examiner;
  /** The picture has no cheek to put words on. */
  small: boolean;
}

/** Beside a lid that hides its pupil, the way to see behind it. It tells nothing that the face does not show. */
export function LidButtons({ lesions, examiner, small }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const lift = useStore(examiner.hands, (state) => state.inputs.lift);
  const drooping = useMemo(() => droopingLids(lesions), [lesions]);
  const lifted = (eye: Eye) => lift === eye || lift === 'both';
  const flip = (eye: Eye) => examiner.act({ lift: liftOf((each) => lifted(each) !== (each === eye)) });
  return EYES.filter((eye) => lifted(eye) || drooping.includes(eye)).map((eye) => (
    <View key={eye} style={[styles.corner, styles[eye], small ? styles.overBrow : styles.overCheek]}>
      <Button
        iconOnly={small || lifted(eye)}
        glyph={lifted(eye) ? X : small ? ArrowUpFromLine : undefined}
        label={t(`patient.lid.${lifted(eye) ? 'release' : 'lift'}.${eye}`)}
        onPress={() => flip(eye)}
        style={styles.button}
      />
    </View>
  ));
}

const useStyles = themedStyles((colours) => ({
  corner: { position: 'absolute', maxWidth: '46%' },
  overBrow: { top: 2 },
  overCheek: { bottom: 6 },
  R: { left: 6 },
  L: { right: 6 },
  button: { backgroundColor: colours.paper },
}));
