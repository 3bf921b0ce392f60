import Presentation from 'lucide-react-native/icons/presentation';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '@/ui/Button';
import { useNavigator, useParams } from '@/ui/navigation';
import { Note } from '@/ui/Note';
import { Row } from '@/ui/Row';
import { Column, Footer, Header, Screen } from '@/ui/Screen';
import { SplitLayout, useSplit } from '@/ui/SplitLayout';
import { Text } from '@/ui/Text';
import { COLUMN } from '@/ui/theme';
import { useLayout, useMeasured } from '@/ui/useLayout';

import { describeLesions } from '../chooser/describe';
import { writeSetUp } from '../patient/setUp';
import { DemoChoice, TorchChoice, DemoButtons } from './Controls';
import { DEMOS } from './demo';
import { DemoView } from './DemoView';
import { useDemoPlayback } from './useDemoPlayback';

/** What an upright screen keeps free of the picture, for the choice of examination and the explanation. */
const WORDS_PX = 190;

export function ModelScreen(): ReactNode {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const { widthPx } = useLayout();
  const { beside } = useSplit();
  const player = useDemoPlayback(useParams<'model'>());
  const { id, rate } = player;
  const [room, onLayout] = useMeasured();

  const healthy = player.lesions.length === 0;
  const words = (
    <>
      {beside && <DemoChoice player={player} />}
      <TorchChoice player={player} />
      {player.refused.length > 0 && <Note caution text={t('link.refused', { names: player.refused.join(', ') })} />}
      <Text style={styles.about}>{healthy ? t(`model.about.${id}`) : describeLesions(player.lesions)}</Text>
      <Note text={t(healthy ? 'learn.disclaimer' : 'patient.illustration')} />
      <Row
        label={t('model.settings')}
        detail={t('model.settingsDetail')}
        onPress={() => navigator.navigate(DEMOS[id].tool)}
      />
    </>
  );
  const footer = (
    <Footer>
      <View style={styles.actions}>
        <DemoButtons player={player} />
        <Button
          kind="primary"
          glyph={player.demo.stepS && widthPx < 400 ? undefined : Presentation}
          label={t('model.present')}
          onPress={() => navigator.navigate('modelStage', { ...writeSetUp(player), id, rate })}
          style={styles.present}
        />
      </View>
    </Footer>
  );

  const size = room && { ...room, heightPx: room.heightPx - (beside ? 0 : WORDS_PX) };
  const picture = (
    <View style={styles.fill} onLayout={onLayout}>
      <ScrollView contentContainerStyle={beside && styles.centred}>
        {!beside && (
          <View style={styles.column}>
            <DemoChoice player={player} />
          </View>
        )}
        {size && <DemoView player={player} size={size} />}
        {!beside && <View style={[styles.column, styles.words]}>{words}</View>}
      </ScrollView>
    </View>
  );
  return (
    <Screen>
      <Header title={t('model.name')} />
      <SplitLayout picture={picture}>
        {beside && <Column>{words}</Column>}
        {footer}
      </SplitLayout>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  centred: { flexGrow: 1, justifyContent: 'center' },
  column: COLUMN,
  words: { paddingVertical: 8 },
  about: { marginVertical: 6 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 4, marginVertical: -6 },
  present: { flexGrow: 1, paddingHorizontal: 8, marginVertical: 6 },
});
