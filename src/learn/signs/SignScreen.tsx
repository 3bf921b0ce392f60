import CircleCheck from 'lucide-react-native/icons/circle-check';
import QrCode from 'lucide-react-native/icons/qr-code';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, IconButton } from '@/ui/Button';
import { Icon } from '@/ui/Icon';
import { linkTo } from '@/ui/links';
import { useNavigator, useParams } from '@/ui/navigation';
import { Row } from '@/ui/Row';
import { Column, Footer, Header, Screen } from '@/ui/Screen';
import { Section } from '@/ui/Section';
import { ShareLink } from '@/ui/ShareLink';
import { Text } from '@/ui/Text';
import { COLUMN_PX, RADIUS_PX, themedStyles } from '@/ui/theme';
import { useLayout } from '@/ui/useLayout';

import { describeLesions } from '../chooser/describe';
import { CONDITION_IDS, type ConditionId, CONDITIONS, lesionsOf, tellingTest } from '../physiology/conditions';
import { writeLesions } from '../physiology/lesions';
import { cardsFor, nameOfCard } from '../technique/cards';
import { Sources } from '../technique/Sources';
import { Pathways } from './Pathways';
import { lookAlikeLesions, SIGNS, urgencyOf, wordsOfSign } from './signs';
import { SignsScreen } from './SignsScreen';
import { SOURCES } from './sources';
import { TestBar } from './TestBar';
import { TestedPatient } from './TestPlayer';
import { useTestRun } from './useTestRun';

const TWO_COLUMNS_PX = 1080;

function Urgency({ id }: { id: ConditionId }): ReactNode {
  const styles = useStyles();
  const { urgency, why } = wordsOfSign(id);
  const calm = urgencyOf(id) === 'no';
  return (
    <View style={[styles.urgency, urgencyOf(id) === 'always' && styles.emergency]}>
      <Icon glyph={calm ? CircleCheck : TriangleAlert} tone={calm ? 'muted' : 'accent'} size={18} />
      <View style={styles.fill}>
        <Text variant="label">{urgency}</Text>
        <Text variant="caption">{why}</Text>
      </View>
    </View>
  );
}

/** A condition in a minute's reading. It and its look-alike undergo its telling test in step. */
function Sign({ id }: { id: ConditionId }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigator = useNavigator();
  const { wide, largeText, heightPx } = useLayout();
  const [sharing, setSharing] = useState(false);
  const { like, sources } = SIGNS[id];
  const words = wordsOfSign(id);
  const [lesions, alike] = useMemo(() => [lesionsOf(id, 'R', 'complete'), lookAlikeLesions(id, 'R')], [id]);
  const run = useTestRun(tellingTest(id, 'R'));

  const beside = wide && !largeText;
  // On a turned phone a footer would cut the faces off.
  const low = heightPx < 500;
  const heading = (text: string) => (
    <Text role="heading" aria-level={2} variant="label" tone="muted" style={styles.heading}>
      {text}
    </Text>
  );
  const caption = (text: string) => (
    <Text variant="caption" tone="muted" style={styles.caption}>
      {text}
    </Text>
  );
  const patient = (
    <>
      {caption(describeLesions(lesions))}
      <TestedPatient {...{ run, lesions }} />
      <TestBar run={run} />
      {heading(t('signs.lookFor'))}
      <Text>{words.look}</Text>
      <Urgency id={id} />
    </>
  );
  const lookAlike = (
    <>
      {!beside && heading(t('signs.lookAlike'))}
      {caption(t('signs.sameTest', { condition: t(`condition.${like}`) }))}
      <TestedPatient run={run} lesions={alike} />
      {beside && heading(t('signs.lookAlike'))}
      <Text style={!beside && styles.apart}>{words.apart}</Text>
      <Row label={t(`condition.${like}`)} onPress={() => navigator.push('sign', { id: like })} />
    </>
  );
  const examine = (
    <Button
      kind="primary"
      label={t('signs.examine')}
      onPress={() => navigator.push('patient', { lesions: writeLesions(lesions) })}
    />
  );
  return (
    <Screen>
      <Header title={words.name}>
        <IconButton glyph={QrCode} label={t('chooser.share')} onPress={() => setSharing(true)} />
      </Header>
      <Column maxWidth={beside ? TWO_COLUMNS_PX : COLUMN_PX}>
        <View style={beside && styles.columns}>
          <View style={beside && styles.fill}>{patient}</View>
          <View style={beside && styles.fill}>{lookAlike}</View>
        </View>
        {low && <View style={styles.heading}>{examine}</View>}
        <Section title={t('signs.where')}>
          <View style={styles.apart}>
            <Pathways lesions={lesions} />
          </View>
        </Section>
        <Section title={t('learn.technique')}>
          {cardsFor(CONDITIONS[id].test).map((card) => (
            <Row key={card} label={nameOfCard(card)} onPress={() => navigator.push('guide', { tool: card })} />
          ))}
        </Section>
        <Sources
          sources={sources.map((name) => SOURCES[name])}
          rest={t(sources.length > 0 ? 'signs.unsourced' : 'signs.noSource')}
        />
        <Text variant="caption" tone="muted" style={styles.heading}>
          {t('signs.unreviewed')}
        </Text>
      </Column>
      {!low && <Footer>{examine}</Footer>}
      {sharing && <ShareLink title={words.name} link={linkTo('sign', { id })} onClose={() => setSharing(false)} />}
    </Screen>
  );
}

export function SignScreen(): ReactNode {
  const { id: linked } = useParams<'sign'>();
  const id = CONDITION_IDS.find((each) => each.toLowerCase() === linked.toLowerCase());
  return id ? <Sign key={id} id={id} /> : <SignsScreen refused={linked} />;
}

const useStyles = themedStyles((colours) => ({
  fill: { flex: 1 },
  columns: { flexDirection: 'row', gap: 24 },
  heading: { marginTop: 12 },
  caption: { marginBottom: 4 },
  apart: { marginTop: 6 },
  urgency: {
    flexDirection: 'row',
    gap: 10,
    padding: 10,
    marginTop: 10,
    borderRadius: RADIUS_PX,
    backgroundColor: colours.sunken,
  },
  emergency: { backgroundColor: colours.accentSoft },
}));
