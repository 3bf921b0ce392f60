import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, type ScrollViewInstance, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { formatNumber } from '@/i18n/numbers';
import { Button, type ButtonProps } from '@/ui/Button';
import { Footer, Header, Screen } from '@/ui/Screen';
import { SplitLayout, useSplit } from '@/ui/SplitLayout';
import { Text } from '@/ui/Text';
import { COLUMN, COLUMN_PX, MARGIN_PX } from '@/ui/theme';
import { useLayout } from '@/ui/useLayout';

import { type Feedback, FeedbackNote } from './FeedbackNote';

interface Props {
  title: string;
  picture(widthPx: number): ReactNode;
  prompt: string;
  /** The ways to answer. */
  children: ReactNode;
  feedback: Feedback | null;
  score?: { right: number; answered: number };
  action: ButtonProps;
}

/** The page that every exercise shares: drawn eyes, a question, the ways to answer, and what the answer teaches. */
export function Exercise({ title, picture, prompt, children, feedback, score, action }: Props): ReactNode {
  const { t } = useTranslation();
  const { widthPx, heightPx, largeText } = useLayout();
  const { beside, panelPx } = useSplit();
  const { left, right } = useSafeAreaInsets();
  const scroller = useRef<ScrollViewInstance>(null);

  const roomPx = widthPx - 2 * Math.max(left, right);
  const picturePx = Math.floor(
    (beside ? Math.min(roomPx - panelPx, heightPx * 1.2) : Math.min(roomPx, COLUMN_PX)) - 2 * MARGIN_PX,
  );
  const figure = (
    <View style={styles.figure}>
      {picture(picturePx)}
      <Text variant="caption" tone="muted" centred style={{ maxWidth: picturePx }}>
        {t('practice.drawing')}
      </Text>
    </View>
  );

  return (
    <Screen>
      <Header title={title}>
        {score && score.answered > 0 && (
          <Text variant="caption" tone="muted" maxFontSizeMultiplier={1.4} style={styles.score}>
            {t('practice.score', { right: formatNumber(score.right), total: formatNumber(score.answered) })}
          </Text>
        )}
      </Header>
      <SplitLayout
        pictureHeightPx={0}
        picture={
          beside && (
            <ScrollView tabIndex={0} style={styles.fill} contentContainerStyle={styles.beside}>
              {figure}
            </ScrollView>
          )
        }
      >
        <ScrollView
          ref={scroller}
          tabIndex={0}
          contentContainerStyle={[styles.column, beside && !largeText && styles.beside]}
          // The feedback comes last, and must not arrive out of sight. Nor must the next picture.
          onContentSizeChange={() =>
            feedback
              ? scroller.current?.scrollToEnd({ animated: false })
              : scroller.current?.scrollTo({ y: 0, animated: false })
          }
        >
          {!beside && figure}
          <Text role="heading" aria-level={2} aria-live="polite" variant="heading">
            {prompt}
          </Text>
          {children}
          {feedback && <FeedbackNote {...feedback} />}
        </ScrollView>
        <Footer>
          <Button kind="primary" {...action} />
        </Footer>
      </SplitLayout>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  beside: { flexGrow: 1, justifyContent: 'center' },
  column: { ...COLUMN, paddingBottom: 12, gap: 12 },
  figure: { alignItems: 'center', gap: 4 },
  score: { marginEnd: 12, maxWidth: '60%' },
});
