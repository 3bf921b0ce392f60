import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/ui/Text';
import { useLayout } from '@/ui/useLayout';

import { DROPS } from '../../physiology/inputs';
import type { Running } from '../useExamination';
import { InputChoice, useEyeOptions } from './InputChoice';

const ROOMS = ['bright', 'dim'] as const;

export function TorchControls({ running: { examiner } }: { running: Running }): ReactNode {
  const { t } = useTranslation();
  const rooms = ROOMS.map((value) => ({ value, label: t(`patient.room.${value}`) }));
  return (
    <>
      <InputChoice ltr input="torch" label={t('patient.shine')} options={useEyeOptions()} examiner={examiner} />
      <InputChoice input="room" label={t('patient.room.name')} options={rooms} examiner={examiner} />
    </>
  );
}

export function DropsControls({ running: { examiner } }: { running: Running }): ReactNode {
  const { t } = useTranslation();
  const { largeText } = useLayout();
  const options = [null, ...DROPS].map((value) => ({ value, label: t(`patient.drops.${value ?? 'none'}`) }));
  return (
    <>
      <InputChoice
        input="drops"
        label={t('patient.drops.name')}
        columns={largeText ? 1 : 2}
        {...{ options, examiner }}
      />
      <Text variant="caption" tone="muted">
        {t('patient.drops.quick')}
      </Text>
    </>
  );
}
