import { type ReactNode, useEffect, useEffectEvent, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { formatNumber } from '@/i18n/numbers';
import { useScreenGeometry } from '@/stimulus/useScreenGeometry';
import { Button } from '@/ui/Button';
import { Dialog } from '@/ui/Dialog';
import { useNavigator } from '@/ui/navigation';
import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';

import { MAX_STEPS } from './lesson';
import { lessonFromCode, type Refusal } from './lessonLink';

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
export function LinkedLesson({ code }: { code: string }): ReactNode {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const [geometry] = useState(useScreenGeometry('setUp'));
  const lesson = useMemo(() => lessonFromCode(code, geometry), [code, geometry]);
  const open = () => void ('steps' in lesson && navigator.navigate('lesson', { linked: lesson }));
  const arrive = useEffectEvent(open);
  useEffect(() => arrive(), [code]);

  if ('reason' in lesson) return <Refused refusal={lesson} onClose={() => navigator.replaceParams({})} />;
  return <Row prominent label={lesson.name} detail={t('lessons.fromLink')} onPress={open} />;
}
