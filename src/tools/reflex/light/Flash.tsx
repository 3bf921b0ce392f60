import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { FullBrightness } from '@/device/screen/FullBrightness';
import { Direction } from '@/ui/Direction';
import { Footer } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { themedStyles } from '@/ui/theme';

import { Cue } from './Cue';
import { SequenceTrace } from './SequenceTrace';
import type { LightRun } from './useLight';

interface Props {
  light: LightRun;
  bottomInsetPx?: number;
  /** Go in the footer, under the timeline. */
  children?: ReactNode;
}

/** The screen as the light: it covers its parent in white or black. */
export function Flash({ light, bottomInsetPx = 0, children }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { programme, cue } = light;
  const on = useStore(light.lit);
  return (
    <Direction testID="flash" style={[StyleSheet.absoluteFill, { backgroundColor: on ? '#FFFFFF' : '#000000' }]}>
      {programme && <FullBrightness />}
      <View style={styles.words}>
        {cue?.key === 'stage.countdown' && (
          <Text centred style={styles.notice}>
            {t('reflex.screenNotice')}
          </Text>
        )}
        <Cue cue={cue} />
      </View>
      {programme && (
        <View style={[styles.footer, { paddingBottom: bottomInsetPx }]}>
          <Footer>
            <SequenceTrace phases={programme.phases} clock={programme.clock} />
            {children}
          </Footer>
        </View>
      )}
    </Direction>
  );
}

const useStyles = themedStyles((colours) => ({
  words: { flex: 1, justifyContent: 'flex-end', gap: 24, paddingBottom: 16 },
  notice: { paddingHorizontal: 32 },
  footer: { backgroundColor: colours.paper },
}));
