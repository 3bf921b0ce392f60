import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Note } from '@/ui/Note';
import { Column, Header, Screen } from '@/ui/Screen';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';
import { Input } from '@/ui/TextField';
import { COLUMN } from '@/ui/theme';

import { CONDITION_GROUPS, type ConditionGroup } from '../physiology/conditions';
import { findSigns } from './search';
import { SignRow } from './SignRow';

/** Every condition, by group. `refused` is a name in a link that none of them has. */
export function SignsScreen({ refused }: { refused?: string }): ReactNode {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const found = findSigns(query);
  return (
    <Screen>
      <Header title={t('signs.name')} />
      <View style={styles.search}>
        <Input
          label={t('signs.search')}
          placeholder={t('signs.search')}
          autoCapitalize="none"
          returnKeyType="search"
          clearButtonMode="while-editing"
          value={query}
          onChangeText={setQuery}
        />
      </View>
      <Column>
        {refused !== undefined && <Note caution text={t('link.refused', { names: `id=${refused}` })} />}
        {(Object.keys(CONDITION_GROUPS) as ConditionGroup[]).map((group) => {
          const ids = found.filter((id) => id in CONDITION_GROUPS[group]);
          return (
            ids.length > 0 && (
              <Section key={group} title={t(`chooser.conditions.${group}`)}>
                {ids.map((id) => (
                  <SignRow key={id} id={id} />
                ))}
              </Section>
            )
          );
        })}
        {found.length === 0 && (
          <Text aria-live="polite" tone="muted" style={styles.none}>
            {t('signs.noMatch')}
          </Text>
        )}
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({ search: { ...COLUMN, paddingBottom: 4 }, none: { marginTop: 16 } });
