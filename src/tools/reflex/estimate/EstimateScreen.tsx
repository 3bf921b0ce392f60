import Undo2 from 'lucide-react-native/icons/undo-2';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatNumber } from '@/i18n/numbers';
import { Button, IconButton } from '@/ui/Button';
import { Direction } from '@/ui/Direction';
import { useNavigator } from '@/ui/navigation';
import { Header, Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { FixedScheme } from '@/ui/theme';
import { useLayout, useMeasured } from '@/ui/useLayout';

import { ASSUMED_IRIS_MM } from '../detector/estimate';
import { Panes } from '../Panes';
import { Attach } from './Attach';
import { FitControls, FitSteps } from './FitControls';
import { FrameView } from './FrameView';
import { type Fit, useFit } from './useFit';
import { type Frozen, useHandedOver } from './useFreeze';

function Reading({ fit: { progress, part, result } }: { fit: Fit }): ReactNode {
  const { t } = useTranslation();
  const { textScale } = useLayout();
  const hint = part === 'pupil' ? 'irisFirst' : progress === 'placed' ? 'sizeHint' : 'fitHint';
  const [title, detail] = result
    ? [
        t('estimate.result', { mm: formatNumber(result.mm, 1, 1) }),
        t('estimate.assumes', { iris: formatNumber(ASSUMED_IRIS_MM, 1) }),
      ]
    : progress === 'sized'
      ? [t('estimate.notFound'), t('estimate.notFoundHint')]
      : [t('estimate.fit'), t(`estimate.${hint}`)];
  return (
    // The height is kept for the longest words, or the picture would jump under a finger as they change.
    <View style={[styles.reading, { minHeight: 72 * textScale }]}>
      <Text aria-live="polite" variant="heading" centred style={styles.digits}>
        {title}
      </Text>
      <Text variant="caption" tone="muted" centred>
        {detail}
      </Text>
    </View>
  );
}

function Editor({ frozen: { frame, recorder } }: { frozen: Frozen }): ReactNode {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const [size, onLayout] = useMeasured();
  const { largeText } = useLayout();
  const fit = useFit(frame);
  const recordingId = recorder.use((state) => (state.phase === 'idle' ? state.last?.id : undefined));
  const reading = <Reading fit={fit} />;
  const steps = <FitSteps fit={fit} />;
  const attach = recordingId && <Attach recordingId={recordingId} fit={fit} />;
  return (
    <Screen>
      <Header title={t('estimate.name')}>
        {fit.byHand && <IconButton glyph={Undo2} label={t('estimate.propose')} onPress={fit.propose} />}
      </Header>
      <Panes
        picture={
          <Direction ltr onLayout={onLayout} style={StyleSheet.absoluteFill}>
            {size && <FrameView frame={frame} fit={fit} size={size} />}
          </Direction>
        }
        caption={!largeText && reading}
        footer={
          <>
            {!largeText && attach}
            <Button kind="primary" label={t('common.done')} onPress={navigator.goBack} />
          </>
        }
      >
        {/* In large text the buttons come first: they stay under the picture, and still as the words change. */}
        {largeText && steps}
        {largeText && reading}
        <FitControls fit={fit} extent={frame} />
        {largeText ? attach : steps}
        {!recordingId && (
          <Text variant="caption" tone="muted" centred>
            {t('estimate.noRecording')}
          </Text>
        )}
      </Panes>
    </Screen>
  );
}

/** Holds the only copy of the frozen frame, so leaving deletes it. */
export function EstimateScreen(): ReactNode {
  const navigator = useNavigator();
  const [{ frozen }] = useState(useHandedOver.getState);
  useEffect(() => {
    useHandedOver.setState({ frozen: null });
    // A reload or a browser's Forward button can come back here.
    if (!frozen) navigator.goBack();
  }, [frozen, navigator]);
  return <FixedScheme value="dark">{frozen && <Editor frozen={frozen} />}</FixedScheme>;
}

const styles = StyleSheet.create({
  reading: { justifyContent: 'center', paddingTop: 6 },
  digits: { fontVariant: ['lining-nums', 'tabular-nums'] },
});
