import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { Children, type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type HostInstance, KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DoubleTapCover } from '@/device/controls/doubleTap';
import { useScreenFocus } from '@/device/controls/focus';
import { SystemBars } from '@/device/screen/SystemBars';

import { IconButton } from './Button';
import { Direction } from './Direction';
import { useNavigator } from './navigation';
import { Problems } from './Problems';
import { Text } from './Text';
import { COLUMN, COLUMN_PX, MARGIN_PX, themedStyles, useScheme } from './theme';
import { useLayout } from './useLayout';

/** The page under every screen. It keeps clear of notches, bars and the keyboard, and shows storage problems. */
export function Screen({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const screen = useRef<HostInstance>(null);
  useScreenFocus(screen);
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <SystemBars dark={useScheme() === 'dark'} />
      <Direction
        ref={screen}
        role="main"
        style={[styles.fill, { paddingTop: top, paddingBottom: bottom, paddingHorizontal: Math.max(left, right) }]}
      >
        <Problems />
        {children}
      </Direction>
      <DoubleTapCover />
    </KeyboardAvoidingView>
  );
}

/** Back, the screen's title, and up to three icon buttons as children. */
export function Header({ title, children }: { title: string; children?: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigator = useNavigator();
  const { wide, cramped } = useLayout();
  const actions = Children.toArray(children).length;
  // Beside buttons on a phone, large text has no room: the title then takes a line of its own.
  const ownLine = cramped && actions > 0;
  const squeezed = !wide && actions > 2 && title.length > 12;
  const heading = (
    <Text
      role="heading"
      aria-level={1}
      variant={squeezed ? 'heading' : 'title'}
      style={ownLine ? styles.titleLine : styles.title}
    >
      {title}
    </Text>
  );
  return (
    <View>
      <View style={styles.header}>
        <IconButton glyph={ArrowLeft} mirrors label={t('common.back')} onPress={navigator.goBack} />
        {ownLine ? <View style={styles.fill} /> : heading}
        {children}
      </View>
      {ownLine && heading}
    </View>
  );
}

/** A scrolling column of a readable width. */
export function Column({ children, maxWidth = COLUMN_PX }: { children: ReactNode; maxWidth?: number }): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      style={styles.fill}
      contentContainerStyle={[styles.column, { maxWidth }]}
    >
      {children}
    </ScrollView>
  );
}

/** Holds the main action at the bottom, where it needs no scrolling. */
export function Footer({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.footer}>
      <View style={styles.footerContent}>{children}</View>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  screen: { flex: 1, backgroundColor: colours.paper },
  fill: { flex: 1 },
  header: { minHeight: 52, paddingHorizontal: 4, flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1, marginHorizontal: 4 },
  titleLine: { paddingHorizontal: MARGIN_PX, paddingBottom: 4 },
  column: { width: '100%', alignSelf: 'center', paddingHorizontal: MARGIN_PX, paddingTop: 4, paddingBottom: 24 },
  footer: { borderTopWidth: 1, borderColor: colours.rule },
  footerContent: { ...COLUMN, paddingVertical: 10, gap: 8 },
}));
