import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useEffect, useEffectEvent, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { checkboxProps, SelectionBar, useSelection } from '@/feature/Selection';
import { shortLabel } from '@/i18n/labels';
import { formatNumber } from '@/i18n/numbers';
import { useScreenGeometry } from '@/stimulus/useScreenGeometry';
import { lessons } from '@/storage/lessons';
import { Button } from '@/ui/Button';
import { Dialog } from '@/ui/Dialog';
import { Icon } from '@/ui/Icon';
import { useNavigator, useParams } from '@/ui/navigation';
import { Row } from '@/ui/Row';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';

import { BUILT_IN } from './builtIn';
import { keepLesson, keptLessons } from './keptLessons';
import { MAX_STEPS, textOf } from './lesson';
import { lessonFromCode, type Refusal, SERVER_LIMIT_CHARS } from './lessonLink';
import { NameDialog } from './NameDialog';

function Refused({ refusal, onClose }: { refusal: Refusal; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const where = refusal.reason === 'step' && { step: formatNumber(refusal.step), part: refusal.part };
  return (
    <Dialog
      title={t('lessons.refused.title')}
      onClose={onClose}
      actions={<Button kind="primary" label={t('common.close')} onPress={onClose} />}
    >
      <Text role="alert">
        {t(`lessons.refused.${refusal.reason}`, { max: formatNumber(MAX_STEPS), step: '', part: '', ...where })}
      </Text>
    </Dialog>
  );
}

/** Opens the page of the lesson in Learn's link, and stays as the way back to it. */
function Linked({ code }: { code: string }): ReactNode {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const [field] = useState(useScreenGeometry('setUp'));
  const lesson = useMemo(() => lessonFromCode(code, field), [code, field]);
  const open = () => void ('steps' in lesson && navigator.navigate('lesson', { linked: lesson }));
  const arrive = useEffectEvent(() => {
    if ('reason' in lesson) return;
    open();
    // Left in a browser's address bar, it would make a reload fail.
    if (code.length > SERVER_LIMIT_CHARS) navigator.replaceParams({});
  });
  useEffect(() => arrive(), [code]);

  if ('reason' in lesson) return <Refused refusal={lesson} onClose={() => navigator.replaceParams({})} />;
  return <Row prominent label={lesson.name} detail={t('lessons.fromLink')} onPress={open} />;
}

/** The built-in lessons and the teacher's own, on the Learn screen. */
export function LessonsSection(): ReactNode {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const { lesson: code } = useParams<'learn'>();
  const { items } = keptLessons.use();
  const [naming, setNaming] = useState(false);
  const selection = useSelection(items ?? []);

  const open = (id: string) => navigator.navigate('lesson', { id });
  return (
    <Section title={t('lessons.title')}>
      {code !== undefined && <Linked code={code} />}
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
          title={t('lessons.new')}
          initial=""
          onSave={async (name) => open(await keepLesson({ name, steps: [] }))}
          onClose={() => setNaming(false)}
        />
      )}
    </Section>
  );
}
