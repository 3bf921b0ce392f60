import Presentation from 'lucide-react-native/icons/presentation';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Button } from '@/ui/Button';
import { useNavigator, useParams } from '@/ui/navigation';
import { Note } from '@/ui/Note';
import { Row } from '@/ui/Row';
import { Column, Footer, Header, Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { COLUMN, themedStyles } from '@/ui/theme';
import { useLayout, useMeasured } from '@/ui/useLayout';

import { DemoChoice, TorchChoice, DemoButtons } from './Controls';
import { DEMOS } from './demo';
import { DemoView } from './DemoView';
import { useDemoPlayback } from './useDemoPlayback';

/** What an upright screen keeps free of the picture, for the choice of examination and the explanation. */
const WORDS_PX = 190;

export function ModelScreen(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigator = useNavigator();
  const { wide, widthPx, heightPx } = useLayout();
  const player = useDemoPlayback(useParams<'model'>());
  const { id, rate } = player;
  const [room, onLayout] = useMeasured();

  const beside = wide && widthPx > heightPx;
  const words = (
    <>
      {beside && <DemoChoice player={player} />}
      <TorchChoice player={player} />
      <Text style={styles.about}>{t(`model.about.${id}`)}</Text>
      <Note text={t('learn.disclaimer')} />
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
          onPress={() => navigator.navigate('modelStage', { id, rate })}
          style={styles.present}
        />
      </View>
    </Footer>
  );

  const size = room && { ...room, heightPx: room.heightPx - (beside ? 0 : WORDS_PX) };
  return (
    <Screen>
      <Header title={t('model.name')} />
      <View style={[styles.fill, beside && styles.sideBySide]}>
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
        <View style={beside && styles.panel}>
          {beside && <Column>{words}</Column>}
          {footer}
        </View>
      </View>
    </Screen>
  );
}

const useStyles = themedStyles((colours) => ({
  fill: { flex: 1 },
  sideBySide: { flexDirection: 'row', borderTopWidth: 1, borderColor: colours.rule },
  centred: { flexGrow: 1, justifyContent: 'center' },
  panel: { width: '42%', maxWidth: 420, borderStartWidth: 1, borderColor: colours.rule },
  column: COLUMN,
  words: { paddingVertical: 8 },
  about: { marginVertical: 6 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 4, marginVertical: -6 },
  present: { flexGrow: 1, paddingHorizontal: 8, marginVertical: 6 },
}));
