import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';

import { useFileUri } from '@/device/files/useFileUri';
import { ItemActions } from '@/feature/ItemActions';
import type { LegacyRecord } from '@/storage/legacy';
import { Note } from '@/ui/Note';
import { Footer, Header } from '@/ui/Screen';
import { MARGIN_PX } from '@/ui/theme';

import { ItemFacts } from '../ItemFacts';
import { ItemScreen } from '../ItemScreen';
import { Player } from '../player/Player';
import { headingOf, legacySection } from '../sections';
import { Zoomable } from '../Zoomable';
import { MetricsText } from './MetricsText';

function Photo({ fileUri }: { fileUri: string }): ReactNode {
  const { t } = useTranslation();
  const uri = useFileUri(fileUri);
  const [failed, setFailed] = useState(false);
  if (failed || uri === null) {
    return (
      <View style={styles.failed}>
        <Note caution text={t('legacy.photoFailed')} />
      </View>
    );
  }
  return (
    <Zoomable label={t('legacy.kind.photo')}>
      {uri && <Image source={{ uri }} resizeMode="contain" onError={() => setFailed(true)} style={styles.fill} />}
    </Zoomable>
  );
}

function Viewer({ item }: { item: LegacyRecord }): ReactNode {
  if (item.kind === 'video') return <Player section={legacySection} item={item} durationS={0} log={null} />;
  return (
    <>
      <Header title={headingOf(legacySection, item)} />
      {item.kind === 'photo' ? <Photo fileUri={item.fileUri} /> : <MetricsText fileUri={item.fileUri} />}
      <Footer>
        <ItemFacts section={legacySection} item={item} />
        <ItemActions opened section={legacySection} item={item} />
      </Footer>
    </>
  );
}

export function LegacyScreen(): ReactNode {
  return <ItemScreen section={legacySection} Viewer={Viewer} />;
}

const styles = StyleSheet.create({ fill: { flex: 1 }, failed: { flex: 1, paddingHorizontal: MARGIN_PX } });
