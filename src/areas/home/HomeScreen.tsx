import Link from 'lucide-react-native/icons/link';
import Ruler from 'lucide-react-native/icons/ruler';
import SettingsIcon from 'lucide-react-native/icons/settings';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useSettings } from '@/storage/settings';
import { TOOLS } from '@/tools/entries';
import { IconButton } from '@/ui/Button';
import { Icon } from '@/ui/Icon';
import { Mark } from '@/ui/Mark';
import { useNavigator } from '@/ui/navigation';
import { Pressable } from '@/ui/Pressable';
import { Row } from '@/ui/Row';
import { Column, Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { RADIUS_PX, themedStyles } from '@/ui/theme';
import { useLayout } from '@/ui/useLayout';

import { AREAS } from '../entries';
import { OpenLink } from './OpenLink';

function CalibrationBanner(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigator = useNavigator();
  const reason = useSettings((state) => (state.pxPerMm === null ? (state.calibrationLost ?? 'never') : null));
  if (!reason) return null;
  return (
    <Pressable
      role="button"
      onPress={() => navigator.navigate('calibration')}
      style={({ pressed }) => [styles.banner, pressed && styles.pressed]}
    >
      <Icon glyph={Ruler} tone="accent" />
      <View style={styles.fill}>
        <Text variant="label">{t('home.calibrate')}</Text>
        <Text variant="caption">{t(`home.${reason}`)}</Text>
      </View>
    </Pressable>
  );
}

function Entries({ entries }: { entries: typeof TOOLS | typeof AREAS }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigator = useNavigator();
  const { wide, largeText } = useLayout();
  return (
    <View style={styles.list}>
      {entries.map(({ id, Picture }) => (
        <View key={id} style={wide && !largeText ? styles.half : styles.whole}>
          <Row
            prominent
            testID={`open-${id}`}
            leading={<Picture />}
            label={t(`${id}.name`)}
            detail={t(`${id}.summary`)}
            onPress={() => navigator.navigate(id)}
          />
        </View>
      ))}
    </View>
  );
}

export function HomeScreen(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigator = useNavigator();
  const { wide, cramped, heightPx } = useLayout();
  const [pasting, setPasting] = useState(false);
  const roomy = wide && heightPx > 700;
  return (
    <Screen>
      <Column maxWidth={900}>
        <View style={[styles.head, roomy && styles.roomyHead, cramped && styles.stackedHead]}>
          {wide && <Mark sizePx={roomy ? 64 : 40} />}
          <Text
            role="heading"
            aria-level={1}
            variant={roomy ? 'display' : 'title'}
            style={cramped ? styles.whole : styles.fill}
          >
            {t('app.name')}
          </Text>
          <View style={styles.actions}>
            <IconButton glyph={Link} label={t('link.open')} onPress={() => setPasting(true)} />
            <IconButton
              glyph={SettingsIcon}
              label={t('settings.name')}
              onPress={() => navigator.navigate('settings')}
            />
          </View>
        </View>
        <CalibrationBanner />
        <Entries entries={TOOLS} />
        <Entries entries={AREAS} />
        <Text variant="caption" tone="muted" style={styles.footer}>
          {t('home.footer')}
        </Text>
      </Column>
      {pasting && <OpenLink onClose={() => setPasting(false)} />}
    </Screen>
  );
}

const useStyles = themedStyles((colours) => ({
  fill: { flex: 1 },
  head: { flexDirection: 'row', alignItems: 'center', gap: 14, paddingVertical: 10 },
  roomyHead: { paddingTop: 56, paddingBottom: 28 },
  stackedHead: { flexDirection: 'column-reverse', alignItems: 'flex-end', gap: 0, paddingTop: 0 },
  actions: { flexDirection: 'row', marginEnd: -10 },
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: 12,
    marginBottom: 12,
    borderRadius: RADIUS_PX,
    backgroundColor: colours.accentSoft,
  },
  pressed: { opacity: 0.7 },
  list: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    // The next list's rule covers the last row's.
    marginBottom: -1,
    borderTopWidth: 1,
    borderColor: colours.ink,
  },
  footer: { marginTop: 14 },
  whole: { width: '100%' },
  half: { width: '48%', justifyContent: 'flex-end' },
}));
