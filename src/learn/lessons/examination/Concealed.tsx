// Parts of an examination whose screen faces the person, and so has no controls until it is paused.
import { type ReactNode, useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { speak } from '@/i18n/speech';
import { clearAreas } from '@/stage/placement';
import { PREVIEW_PX } from '@/stage/RecordingCorner';
import { StageSurface } from '@/stage/StageSurface';
import { useScreenGeometry } from '@/stimulus/useScreenGeometry';
import { Text } from '@/ui/Text';
import { MARGIN_PX } from '@/ui/theme';
import { useLayout } from '@/ui/useLayout';

import type { Examination } from './examination';

interface Props {
  onPause: () => void;
  onExit: () => void;
}

export function Concealed({ onPause, onExit, children }: Props & { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  function pause() {
    onPause();
    speak({ key: 'stage.paused' });
  }
  return (
    <>
      {children}
      <View style={StyleSheet.absoluteFill}>
        <StageSurface
          label={t('stage.tapToPause')}
          onTap={pause}
          onLongPress={pause}
          onSwipe={(direction) => direction === 'D' && onExit()}
        />
      </View>
    </>
  );
}

interface BriefingProps extends Props {
  examination: Examination;
  /** The instruction, if no voice says it. */
  written: string | null;
}

/** The wait while an instruction is spoken. The first of a video is also the time to frame the face. */
export function ConcealedBriefing({ examination: { opening, onCorner }, written, ...ways }: BriefingProps): ReactNode {
  const { t } = useTranslation();
  const geometry = useScreenGeometry('stage');
  const { landscape } = useLayout();
  useLayoutEffect(() => {
    onCorner({ aiming: opening, areas: clearAreas(geometry, []) });
    return () => onCorner(null);
  }, [opening, geometry, onCorner]);
  return (
    <Concealed {...ways}>
      <View style={[styles.middle, opening && (landscape ? styles.besidePreview : styles.underPreview)]}>
        {written ? (
          <Text aria-live="polite" variant="title" centred maxFontSizeMultiplier={1.2}>
            {written}
          </Text>
        ) : null}
        {opening && (
          <Text tone="muted" centred maxFontSizeMultiplier={1.2}>
            {t('stage.turnRound')}
          </Text>
        )}
      </View>
    </Concealed>
  );
}

const styles = StyleSheet.create({
  middle: { flex: 1, justifyContent: 'center', gap: 16, padding: MARGIN_PX },
  underPreview: { marginTop: PREVIEW_PX.large },
  besidePreview: { marginHorizontal: PREVIEW_PX.large },
});
