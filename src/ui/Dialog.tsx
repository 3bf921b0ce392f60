import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, View } from 'react-native';

import { DoubleTapCover } from '@/device/controls/doubleTap';
import { useFocusReturn } from '@/device/controls/focus';

import { Direction } from './Direction';
import { useCloseOnBack } from './openDialogs';
import { Text } from './Text';
import { MARGIN_PX, themedStyles } from './theme';
import { useKeyboardOpen, useLayout } from './useLayout';

interface Props {
  title: string;
  /** Esc, or the system's Back. A tap outside does not close it, so typed text is not lost by accident. */
  onClose: () => void;
  /** Its buttons, the main one last. */
  actions: ReactNode;
  children?: ReactNode;
}

/** Open for as long as it is mounted. Mount it inside the screen that it belongs to. */
export function Dialog({ title, onClose, actions, children }: Props): ReactNode {
  const styles = useStyles();
  const { heightPx, cramped } = useLayout();
  useFocusReturn();
  useCloseOnBack(onClose);
  // The buttons stay in view, unless a keyboard leaves so little height that they would hide the field.
  const pinned = !(useKeyboardOpen() && (heightPx < 500 || cramped));
  const buttons = <View style={[cramped ? styles.stacked : styles.actions, pinned && styles.pinned]}>{actions}</View>;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.shade}>
        <Direction style={styles.dialog}>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            <Text role="heading" aria-level={2} variant="title">
              {title}
            </Text>
            {children}
            {!pinned && buttons}
          </ScrollView>
          {pinned && buttons}
        </Direction>
      </KeyboardAvoidingView>
      <DoubleTapCover />
    </Modal>
  );
}

const useStyles = themedStyles((colours) => ({
  shade: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: MARGIN_PX,
    backgroundColor: '#000000A6',
  },
  dialog: { width: '100%', maxWidth: 440, maxHeight: '88%', borderRadius: 10, backgroundColor: colours.card },
  content: { padding: 20, paddingBottom: 8, gap: 14 },
  pinned: { padding: 20, paddingTop: 8 },
  stacked: { gap: 8 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: 8 },
}));
