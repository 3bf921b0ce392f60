import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import Maximize from 'lucide-react-native/icons/maximize';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { copyText } from '@/device/clipboard';
import { DoubleTapCover } from '@/device/controls/doubleTap';
import { useFocusReturn } from '@/device/controls/focus';

import { Button, IconButton } from './Button';
import { Dialog } from './Dialog';
import { useCloseOnBack } from './openDialogs';
import { QR_MAX_BYTES, QrCode } from './QrCode';
import { Text } from './Text';
import { Input } from './TextField';
import { FixedScheme, TOUCH_PX } from './theme';
import { useLayout } from './useLayout';

interface Props {
  title: string;
  link: string;
  onClose: () => void;
}

/** The code alone on white, as large as the screen allows, for a room to scan. */
function LargeCode({ title, link, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { widthPx, heightPx } = useLayout();
  const { top, right } = useSafeAreaInsets();
  useFocusReturn();
  useCloseOnBack(onClose);
  // Close stands in a corner that the code leaves free.
  const sidePx = Math.min(widthPx, heightPx, Math.max(widthPx - 2 * right, heightPx - 2 * top) - 2 * TOUCH_PX);
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onClose}
    >
      <FixedScheme value="light">
        <View style={styles.white}>
          <QrCode link={link} sidePx={sidePx} />
          <IconButton glyph={X} label={t('common.close')} onPress={onClose} style={[styles.close, { top, right }]} />
        </View>
      </FixedScheme>
      <DoubleTapCover />
    </Modal>
  );
}

/** Shows a link as a QR code made on the device, and copies it. */
export function ShareLink({ title, link, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { widthPx, heightPx } = useLayout();
  const [copied, setCopied] = useState<boolean | null>(null);
  const [large, setLarge] = useState(false);
  const actions = (
    <>
      <Button label={t('common.close')} onPress={onClose} />
      <Button
        kind="primary"
        glyph={copied ? Check : Copy}
        label={t(copied ? 'link.copied' : 'link.copy')}
        onPress={() => void copyText(link).then(setCopied)}
      />
    </>
  );
  return (
    <Dialog title={title} onClose={onClose} actions={actions}>
      {link.length <= QR_MAX_BYTES ? (
        <>
          <QrCode link={link} sidePx={Math.min(400, widthPx - 72, Math.max(160, heightPx - 320))} />
          <Button glyph={Maximize} label={t('link.fillScreen')} onPress={() => setLarge(true)} />
        </>
      ) : (
        <Text tone="muted">{t('link.tooLongForQr')}</Text>
      )}
      <Input
        label={t('link.field')}
        value={link}
        selectTextOnFocus
        inputMode="none"
        style={{ writingDirection: 'ltr' }}
      />
      {copied === false && (
        <Text role="alert" aria-live="assertive">
          {t('link.copyFailed')}
        </Text>
      )}
      {large && <LargeCode {...{ title, link }} onClose={() => setLarge(false)} />}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  white: { flex: 1, justifyContent: 'center', backgroundColor: '#FFFFFF' },
  close: { position: 'absolute' },
});
