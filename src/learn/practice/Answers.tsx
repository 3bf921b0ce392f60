import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/ui/Button';
import { themedStyles } from '@/ui/theme';
import { useLayout } from '@/ui/useLayout';

import type { Quiz } from './useQuiz';

interface Props<A extends string> {
  quiz: Quiz<{ answer: A }>;
  options: readonly A[];
  labelOf(option: A): string;
}

/** One tap answers. The right answer then gets a tick, and a wrong one a cross. */
export function Answers<A extends string>({ quiz, options, labelOf }: Props<A>): ReactNode {
  const styles = useStyles();
  const { largeText } = useLayout();
  const { question, given } = quiz;
  return (
    <View style={styles.answers}>
      {options.map((option) => {
        const right = given !== null && option === question.answer;
        const wrong = option === given && !right;
        return (
          <Button
            key={option}
            label={labelOf(option)}
            glyph={right ? Check : wrong ? X : undefined}
            disabled={given !== null && !right && !wrong}
            onPress={() => quiz.answer(option)}
            style={[styles.answer, largeText && styles.whole, right && styles.right, wrong && styles.wrong]}
          />
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  answers: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  answer: { flexGrow: 1, flexBasis: '40%', paddingHorizontal: 4, gap: 4 },
  whole: { flexBasis: '100%' },
  right: { borderColor: colours.ink, backgroundColor: colours.sunken },
  wrong: { borderColor: colours.accent, backgroundColor: colours.accentSoft },
}));
