import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, Header, Screen } from '@/ui/Screen';

import { PracticeSection } from '../practice/PracticeSection';

export function CasesScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <Header title={t('learn.cases')} />
      <Column>
        <PracticeSection />
      </Column>
    </Screen>
  );
}
