import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import type { Eye } from '@/optics/eye';
import { Choice, type Option } from '@/ui/Choice';

import type { Inputs } from '../../physiology/inputs';
import type { Examiner } from '../examiner';

type Props<K extends keyof Inputs> = Omit<ComponentProps<typeof Choice<Inputs[K]>>, 'value' | 'onChange'> & {
  examiner: Examiner;
  input: K;
};

/** A choice that sets one of the examiner's inputs. */
export function InputChoice<K extends keyof Inputs>({ examiner, input, ...choice }: Props<K>): ReactNode {
  const value = useStore(examiner.hands, (state) => state.inputs[input]);
  return <Choice {...choice} value={value} onChange={(chosen) => examiner.act({ [input]: chosen })} />;
}

/** Each eye on its own side, with neither between them. Show them left to right in every language. */
export function useEyeOptions(): Option<Eye | null>[] {
  const { t } = useTranslation();
  return [
    { value: 'R', label: t('model.eye.right') },
    { value: null, label: t('patient.neither') },
    { value: 'L', label: t('model.eye.left') },
  ];
}

/** The same, and both. */
export function useEitherOrBoth(): Option<Eye | 'both' | null>[] {
  const { t } = useTranslation();
  return [...useEyeOptions(), { value: 'both', label: t('patient.both') }];
}
