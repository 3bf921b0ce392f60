import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatNumber } from '@/i18n/numbers';
import { settings } from '@/storage/settings';
import { Button } from '@/ui/Button';
import { Mark } from '@/ui/Mark';
import { Column, Footer, Header, Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { themedStyles } from '@/ui/theme';

import { LanguagePicker } from '../settings/LanguagePicker';

const POINTS = ['notDevice', 'consult', 'epilepsy', 'private'] as const;

function Points(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    // It takes the focus, so that the keyboard can scroll it.
    <View tabIndex={0} style={styles.points}>
      {POINTS.map((point, index) => (
        <View key={point} style={styles.point}>
          <Text aria-hidden variant="heading" tone="accent">
            {formatNumber(index + 1)}
          </Text>
          <View style={styles.words}>
            <Text role="heading" aria-level={2} variant="heading">
              {t(`notice.${point}.title`)}
            </Text>
            <Text tone="muted">{t(`notice.${point}.text`)}</Text>
          </View>
        </View>
      ))}
    </View>
  );
}

/** Stands in for the whole app until it is accepted, so no link can pass it. */
export function FirstRunNotice(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const accept = () => void settings.update({ disclaimerAcceptedAt: new Date().toISOString() });
  return (
    <Screen>
      <Column>
        <View style={styles.head}>
          <Mark sizePx={56} />
          <Text role="heading" aria-level={1} variant="display">
            {t('app.name')}
          </Text>
        </View>
        <LanguagePicker />
        <Points />
      </Column>
      <Footer>
        <Button kind="primary" label={t('notice.accept')} onPress={accept} />
      </Footer>
    </Screen>
  );
}

export function NoticeScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <Header title={t('notice.name')} />
      <Column>
        <Points />
      </Column>
    </Screen>
  );
}

const useStyles = themedStyles((colours) => ({
  head: { paddingTop: 12, paddingBottom: 4, gap: 4 },
  points: { borderTopWidth: 1, borderColor: colours.ink },
  point: { flexDirection: 'row', gap: 14, paddingVertical: 12, borderBottomWidth: 1, borderColor: colours.rule },
  words: { flex: 1, gap: 2 },
}));
