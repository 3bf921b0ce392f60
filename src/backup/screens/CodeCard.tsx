import { t as translate } from 'i18next';
import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import SaveGlyph from 'lucide-react-native/icons/download';
import Printer from 'lucide-react-native/icons/printer';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { copyText } from '@/device/clipboard';
import { MONOSPACE } from '@/device/controls/look';
import { printer } from '@/device/drawing/printer';
import { share } from '@/device/files/sharer';
import { formatDate } from '@/i18n/dates';
import { escapeHtml } from '@/i18n/html';
import { exportName } from '@/storage/exportName';
import { Button } from '@/ui/Button';
import { Direction } from '@/ui/Direction';
import { Note } from '@/ui/Note';
import { Text } from '@/ui/Text';
import { RADIUS_PX, themedStyles } from '@/ui/theme';
import { useAttempt } from '@/ui/useAttempt';

import { formatCode, groupsOf } from '../code';

function print(code: string): Promise<void> {
  const lines = [translate('app.name'), translate('backup.codePrinted'), formatDate(new Date().toISOString())];
  const [name, use, date] = lines.map(escapeHtml);
  const page = `<!doctype html><meta charset="utf-8"><title>${name}</title>
<body style="margin:25mm;font:12pt sans-serif"><h1 dir="auto">${name}</h1><p dir="auto">${use}</p>
<p style="font:bold 16pt monospace">${formatCode(code)}</p><p dir="auto">${date}</p></body>`;
  return printer.print(() => page, printer.usualPaper());
}

/** The file holds nothing else, so all of it can be pasted. */
const save = (code: string) =>
  share(
    { data: `${formatCode(code)}\n` },
    exportName({ kind: 'eyekit-code', createdAt: new Date().toISOString(), extension: 'txt' }),
  );

/** A code, with the ways to keep it. */
export function CodeCard({ code, disabled }: { code: string; disabled: boolean }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [copied, setCopied] = useState(false);
  const { failed, run } = useAttempt();
  const groups = groupsOf(code);
  async function copy() {
    if (!(await copyText(formatCode(code)))) throw new Error('The clipboard refused.');
    setCopied(true);
  }
  const shared = { disabled, style: styles.button };
  return (
    <View style={styles.whole}>
      <Direction ltr style={styles.card}>
        <Text testID="backup-code" selectable centred variant="title" style={styles.code}>
          {`${groups.slice(0, 4).join(' ')}\n${groups.slice(4).join(' ')}`}
        </Text>
      </Direction>
      <View style={styles.buttons}>
        <Button
          {...shared}
          glyph={copied ? Check : Copy}
          label={t(copied ? 'link.copied' : 'backup.copy')}
          onPress={() => run(copy)}
        />
        <Button {...shared} glyph={Printer} label={t('backup.print')} onPress={() => run(() => print(code))} />
        <Button {...shared} glyph={SaveGlyph} label={t('common.save')} onPress={() => run(() => save(code))} />
      </View>
      {failed && <Note caution text={t('backup.codeFailed')} />}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  whole: { gap: 8, marginVertical: 8 },
  card: {
    padding: 12,
    borderWidth: 1,
    borderColor: colours.ink,
    borderRadius: RADIUS_PX,
    backgroundColor: colours.card,
  },
  code: { fontFamily: MONOSPACE, letterSpacing: 1 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  button: { flexGrow: 1, paddingHorizontal: 8, gap: 6 },
}));
