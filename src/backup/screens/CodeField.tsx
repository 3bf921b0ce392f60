import { t as translate } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MONOSPACE } from '@/device/controls/look';
import { formatNumber } from '@/i18n/numbers';
import { TextField } from '@/ui/TextField';

import { CODE_LENGTH, parseCode } from '../code';

/** The code in a typed text, or else why it is none. */
export function readTyped(typed: string): { code: string } | { error: string } {
  const read = parseCode(typed);
  if ('code' in read) return read;
  if (read.fault === 'character') return { error: translate('backup.badCharacter', { character: read.character }) };
  return {
    error: translate('backup.badLength', { length: formatNumber(CODE_LENGTH), typed: formatNumber(read.count) }),
  };
}

interface Props {
  value: string;
  error: string | null;
  onChange: (typed: string) => void;
  onSubmit: () => void;
}

export function CodeField({ value, error, onChange, onSubmit }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('backup.code')}
      value={value}
      error={error}
      autoFocus
      autoCapitalize="characters"
      spellCheck={false}
      // All of a code does not fit one line of a phone. Enter still submits it.
      multiline
      numberOfLines={2}
      submitBehavior="blurAndSubmit"
      blurOnSubmit
      onChangeText={onChange}
      onSubmitEditing={onSubmit}
      style={{ fontFamily: MONOSPACE, writingDirection: 'ltr', textAlignVertical: 'top', minHeight: 60 }}
    />
  );
}
