import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/ui/Button';
import { Mark } from '@/ui/Mark';
import { useNavigator, useParams } from '@/ui/navigation';
import { Note } from '@/ui/Note';
import { Row } from '@/ui/Row';
import { Column, Footer, Header, Screen } from '@/ui/Screen';
import { Fold } from '@/ui/Section';
import { Text } from '@/ui/Text';

import { CARDS } from './cards';
import { Positioning } from './Positioning';

const PARTS = ['position', 'say', 'watch', 'normal', 'mistakes'] as const;

/** A tool's technique, in a minute's reading. */
export function CardScreen(): ReactNode {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const { tool } = useParams<'guide'>();
  const { demo, flickers, sources } = CARDS[tool];
  return (
    <Screen>
      <Header title={t(`${tool}.name`)} />
      <Column>
        <Text variant="heading">{t(`card.${tool}.purpose`)}</Text>
        <Positioning tool={tool} />
        {PARTS.map((part) => (
          <View key={part} style={styles.part}>
            <Text role="heading" aria-level={2} variant="label" tone="muted">
              {t(`card.${part}`)}
            </Text>
            <Text>{t(`card.${tool}.${part}`)}</Text>
          </View>
        ))}
        {flickers && <Note text={t('setUp.safety')} />}
        {demo && (
          <Row
            label={t('model.open')}
            leading={<Mark sizePx={32} />}
            onPress={() => navigator.navigate('model', { id: demo })}
          />
        )}
        <Fold title={t('card.sources')}>
          {sources.map(([citation, address]) => (
            <View key={address} style={styles.part}>
              <Text variant="caption">{citation}</Text>
              <Text selectable variant="caption" tone="muted">
                {address}
              </Text>
            </View>
          ))}
        </Fold>
        <Text variant="caption" tone="muted" style={styles.unreviewed}>
          {t('card.unreviewed')}
        </Text>
      </Column>
      <Footer>
        {/* A card that was opened from its tool goes back to it, with its settings as they were. */}
        <Button
          kind="primary"
          label={t('card.try')}
          onPress={() => navigator.navigate(tool, {}, { pop: true, merge: true })}
        />
      </Footer>
    </Screen>
  );
}

const styles = StyleSheet.create({ part: { marginBottom: 12 }, unreviewed: { marginTop: 12 } });
