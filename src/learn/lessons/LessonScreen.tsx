import CopyPlus from 'lucide-react-native/icons/copy-plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useScreenGeometry } from '@/stimulus/useScreenGeometry';
import { Button } from '@/ui/Button';
import { useNavigator, useParams } from '@/ui/navigation';
import { Note } from '@/ui/Note';
import { Column, Header, Screen } from '@/ui/Screen';
import { useAttempt } from '@/ui/useAttempt';

import { BUILT_IN } from './builtIn';
import { keepCopy, useKeptLesson } from './keptLessons';
import type { Lesson } from './lesson';
import { LessonPage } from './LessonPage';
import { OwnLesson } from './OwnLesson';

/** A built-in lesson, or one from a link. It is changed by keeping a copy. */
function GivenLesson({ lesson }: { lesson: Lesson }): ReactNode {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const geometry = useScreenGeometry('setUp');
  const { failed, run } = useAttempt();
  const keep = () => run(async () => navigator.replaceParams({ id: await keepCopy(lesson, geometry) }));
  const lead = <Button glyph={CopyPlus} label={t('lessons.keepCopy')} onPress={keep} style={styles.above} />;
  return <LessonPage {...{ lesson, failed, lead }} />;
}

/** The lesson with this `id`, or the one that was `linked`. */
export function LessonScreen(): ReactNode {
  const { t } = useTranslation();
  const params = useParams<'lesson'>();
  const id = 'id' in params ? params.id : undefined;
  const own = useKeptLesson(id);
  const given = 'linked' in params ? params.linked : BUILT_IN.find((lesson) => lesson.id === id);
  if (own) return <OwnLesson lesson={own} />;
  if (given) return <GivenLesson lesson={given} />;
  // An address can lead to a lesson that has been deleted.
  return (
    <Screen>
      <Header title={t('lessons.lesson')} />
      <Column>
        <Note text={t('recordings.gone')} />
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({ above: { alignSelf: 'flex-start', marginVertical: 4 } });
