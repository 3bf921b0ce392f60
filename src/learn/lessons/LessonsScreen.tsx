import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { checkboxProps, SelectionBar, useSelection } from '@/feature/Selection';
import { shortLabel } from '@/i18n/labels';
import { lessons } from '@/storage/lessons';
import { Icon } from '@/ui/Icon';
import { NameDialog } from '@/ui/NameDialog';
import { useNavigator } from '@/ui/navigation';
import { Row } from '@/ui/Row';
import { Column, Header, Screen } from '@/ui/Screen';

import { BUILT_IN } from './builtIn';
import { keptLessons, startLesson } from './keptLessons';
import { textOf } from './words';

/** The built-in lessons and the teacher's own. */
export function LessonsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const { items } = keptLessons.use();
  const [naming, setNaming] = useState(false);
  const selection = useSelection(items ?? []);

  const open = (id: string) => navigator.navigate('lesson', { id });
  return (
    <Screen>
      <Header title={t('lessons.title')} />
      <Column>
        {BUILT_IN.map(({ id, name, summary }) => (
          <Row key={id} prominent label={textOf(name)} detail={textOf(summary)} onPress={() => open(id)} />
        ))}
        {items?.map(({ id, name, steps }) => (
          <Row
            key={id}
            prominent
            label={shortLabel(name)}
            detail={t('lessons.steps', { count: steps.length })}
            onPress={() => open(id)}
            onLongPress={() => selection.toggle(id)}
            {...(selection.ids && checkboxProps(selection.ids.has(id), () => selection.toggle(id)))}
          />
        ))}
        {selection.ids && (
          <SelectionBar selection={selection} collection={lessons} titleOf={({ name }) => shortLabel(name)} />
        )}
        <Row
          label={t('lessons.new')}
          detail={t('lessons.newDetail')}
          trailing={<Icon glyph={Plus} tone="accent" />}
          onPress={() => setNaming(true)}
        />
        {!selection.ids && selection.shown.length > 0 && (
          <Row
            label={t('selection.lessons')}
            trailing={<Icon glyph={ListChecks} tone="muted" />}
            onPress={() => selection.select([])}
          />
        )}
        {naming && (
          <NameDialog
            label={t('lessons.name')}
            title={t('lessons.new')}
            initial=""
            onSave={async (name) => open(await startLesson(name))}
            onClose={() => setNaming(false)}
          />
        )}
      </Column>
    </Screen>
  );
}
