import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { encode } from 'uqr';

import { copyText } from '@/device/clipboard';

import { Button } from './Button';
import { Dialog } from './Dialog';
import { Text } from './Text';
import { Input } from './TextField';
import { useLayout } from './useLayout';

/** The most that a QR code holds at its lowest error correction. */
const QR_MAX_BYTES = 2953;

function QrCode({ link }: { link: string }): ReactNode {
  const { t } = useTranslation();
  const { widthPx, heightPx } = useLayout();
  const sidePx = Math.min(400, widthPx - 72, Math.max(160, heightPx - 260));
  const { size, path } = useMemo(() => {
    const code = encode(link, { ecc: 'L', border: 4 });
    const modules = code.data.flatMap((row, y) => row.map((dark, x) => (dark ? `M${x} ${y}h1v1h-1z` : '')));
    return { size: code.size, path: modules.join('') };
  }, [link]);
  return (
    <View accessible role="img" aria-label={t('link.qr')} style={{ alignSelf: 'center' }}>
      <Svg width={sidePx} height={sidePx} viewBox={`0 0 ${size} ${size}`}>
        <Rect width={size} height={size} fill="#FFFFFF" />
        <Path d={path} fill="#000000" />
      </Svg>
    </View>
  );
}

/** Shows a link as a QR code made on the device, and copies it. */
export function ShareLink({ title, link, onClose }: { title: string; link: string; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const [copied, setCopied] = useState<boolean | null>(null);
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
      {link.length <= QR_MAX_BYTES ? <QrCode link={link} /> : <Text tone="muted">{t('link.tooLongForQr')}</Text>}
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
    </Dialog>
  );
}
