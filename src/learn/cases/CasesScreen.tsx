import QrCode from 'lucide-react-native/icons/qr-code';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/ui/Button';
import { Choice } from '@/ui/Choice';
import { Icon } from '@/ui/Icon';
import { useNavigator, useParams } from '@/ui/navigation';
import { Note } from '@/ui/Note';
import { Row } from '@/ui/Row';
import { Column, Footer, Header, Screen } from '@/ui/Screen';
import { ShareLink } from '@/ui/ShareLink';
import { Text } from '@/ui/Text';

import { PracticeSection } from '../practice/PracticeSection';
import { TOPIC_IDS } from './differentials';
import { LEVELS, newSeed, readRound, type Round, writeRound } from './round';
import { linkToRound, RoundScreen, unfinished } from './RoundScreen';
import { nameOfCase, nameOfTopic } from './words';

function RoundChooser({ linked }: { linked: ReturnType<typeof readRound> }): ReactNode {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const left = useStore(unfinished);
  // The round that is shared is the one that Start then opens.
  const [round, setRound] = useState((): Round => ({ ...linked, seed: linked.seed ?? newSeed() }));
  const [refused, setRefused] = useState(linked.refused);
  const [sharing, setSharing] = useState(false);

  function start() {
    navigator.push('cases', writeRound(round));
    setRound({ ...round, seed: newSeed(round.seed) });
    setRefused([]);
  }
  return (
    <Screen>
      <Header title={t('learn.cases')} />
      <Column>
        {refused.length > 0 && <Note caution text={t('link.refused', { names: refused.join(', ') })} />}
        {left && (
          <Row
            prominent
            label={t('cases.resume')}
            detail={nameOfCase(left.answers.length, left.cases.length)}
            onPress={() => navigator.push('cases', writeRound(left.round))}
          />
        )}
        <Text tone="muted" style={styles.intro}>
          {t('cases.intro')}
        </Text>
        <Choice
          label={t('cases.topic.name')}
          options={TOPIC_IDS.map((value) => ({ value, label: nameOfTopic(value) }))}
          value={round.topic}
          onChange={(topic) => setRound({ ...round, topic })}
        />
        <Choice
          label={t('cases.level.name')}
          options={LEVELS.map((value) => ({ value, label: t(`cases.level.${value}`) }))}
          value={round.level}
          onChange={(level) => setRound({ ...round, level })}
        />
        <Row
          label={t('cases.share')}
          detail={t('cases.shareDetail')}
          trailing={<Icon glyph={QrCode} />}
          onPress={() => setSharing(true)}
        />
        <PracticeSection />
      </Column>
      <Footer>
        <Button kind="primary" label={t('cases.start')} onPress={start} />
      </Footer>
      {sharing && <ShareLink title={t('cases.share')} link={linkToRound(round)} onClose={() => setSharing(false)} />}
    </Screen>
  );
}

/** The round that its address names, or else the choice of one, and the drills. */
export function CasesScreen(): ReactNode {
  const linked = readRound(useParams<'cases'>());
  const { seed, topic, level, refused } = linked;
  // A link that is partly unreadable would give this student other patients than their class has.
  if (seed === null || refused.length > 0) return <RoundChooser linked={linked} />;
  const round = { seed, topic, level };
  return <RoundScreen key={linkToRound(round)} round={round} />;
}

const styles = StyleSheet.create({ intro: { marginVertical: 6 } });
