import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { TextField } from '@/ui/TextField';

import type { Editing } from './draft';

interface Props {
  editing: Editing;
  name: 'instruction' | 'heading' | 'text' | 'question' | 'answer';
  label: string;
}

/** Some of a step's words. */
export function WordsField({ editing: { draft, change, errors }, name, label }: Props): ReactNode {
  const multiline = name !== 'heading';
  return (
    <TextField
      {...{ label, multiline }}
      value={draft[name]}
      error={errors[name]}
      onChangeText={(text) => change({ [name]: text })}
      style={multiline && styles.lines}
    />
  );
}

const styles = StyleSheet.create({ lines: { minHeight: 96, textAlignVertical: 'top' } });
