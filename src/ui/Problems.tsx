import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { clearProblems, useProblems } from '@/storage/problems';

import { Button } from './Button';
import { Note } from './Note';
import { MARGIN_PX } from './theme';

/** Tells of the latest kind of trouble with stored data, until the user dismisses it. */
export function Problems(): ReactNode {
  const { t } = useTranslation();
  const problems = useProblems();
  const kind = problems.at(-1)?.kind;
  if (!kind) return null;
  const retries = problems.flatMap((problem) => (problem.kind === kind && problem.retry) || []);
  return (
    <View style={{ paddingHorizontal: MARGIN_PX }}>
      <Note caution text={t(`storage.${kind}`)}>
        {retries.length > 0 && <Button label={t('common.retry')} onPress={() => retries.forEach((retry) => retry())} />}
        <Button label={t('common.dismiss')} onPress={() => clearProblems((problem) => problem.kind === kind)} />
      </Note>
    </View>
  );
}
