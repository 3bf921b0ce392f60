import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { formatNumber } from '@/i18n/numbers';
import { Text } from '@/ui/Text';

import type { Step } from '../lesson';
import { isFilmed } from './examination';

/** What a recording of these steps will hold. */
export function RecordedSteps({ steps }: { steps: Step[] }): ReactNode {
  const { t } = useTranslation();
  const leftOut = steps.flatMap((step, index) => (isFilmed(step) ? [] : formatNumber(index + 1)));
  return (
    <Text variant="caption" style={{ marginTop: 6 }}>
      {t('examination.about')} {leftOut.length > 0 && t('examination.leftOut', { numbers: leftOut.join(', ') })}
    </Text>
  );
}
