import type { ReactNode } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { Text, TYPE } from './Text';
import { RADIUS_PX, themedStyles, TOUCH_PX, useColours } from './theme';

interface InputProps extends TextInputProps {
  label: string;
  error?: string | null;
}

/** The box alone, for a layout that shows the label and the error itself. */
export function Input({ label, error, style, ...rest }: InputProps): ReactNode {
  const styles = useStyles();
  return (
    <TextInput
      aria-label={label}
      aria-invalid={Boolean(error)}
      maxFontSizeMultiplier={2}
      autoCorrect={false}
      autoComplete="off"
      placeholderTextColor={useColours().muted}
      {...rest}
      style={[styles.input, error ? styles.invalid : null, style]}
    />
  );
}

export function FieldError({ text }: { text?: string | null }): ReactNode {
  return text ? (
    <Text role="alert" aria-live="assertive" variant="caption" tone="accent">
      {text}
    </Text>
  ) : null;
}

export function TextField(props: InputProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <Text aria-hidden>{props.label}</Text>
      <Input {...props} />
      <FieldError text={props.error} />
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  field: { gap: 6 },
  input: {
    fontFamily: TYPE.body.fontFamily,
    fontSize: TYPE.body.fontSize,
    minHeight: TOUCH_PX,
    paddingHorizontal: 10,
    paddingVertical: 6,
    color: colours.ink,
    backgroundColor: colours.card,
    borderWidth: 1,
    borderColor: colours.edge,
    borderRadius: RADIUS_PX,
  },
  invalid: { borderColor: colours.accent },
}));
