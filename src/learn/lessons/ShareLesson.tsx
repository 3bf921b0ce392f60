import QrCode from 'lucide-react-native/icons/qr-code';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenGeometry } from '@/optics/geometry';
import { IconButton } from '@/ui/Button';
import { linkTo } from '@/ui/links';
import { ShareLink } from '@/ui/ShareLink';

import { isBuiltIn, type Lesson } from './lesson';
import { lessonToCode } from './lessonLink';

/** A built-in lesson is named, and opens in the reader's language. Any other travels whole, in the fragment. */
export function linkOf(lesson: Lesson & { id?: string }, geometry: ScreenGeometry): string {
  return isBuiltIn(lesson)
    ? linkTo('lesson', { id: lesson.id! })
    : linkTo('learn', { lesson: lessonToCode(lesson as Lesson<string>, geometry) }, '#');
}

/** The button that shows a lesson's link and QR code. */
export function ShareLesson({ lesson, geometry }: { lesson: Lesson; geometry: ScreenGeometry }): ReactNode {
  const { t } = useTranslation();
  const [link, setLink] = useState<string | null>(null);
  return (
    <>
      <IconButton
        glyph={QrCode}
        label={t('lessons.share')}
        disabled={lesson.steps.length === 0}
        onPress={() => setLink(linkOf(lesson, geometry))}
      />
      {link && <ShareLink title={t('lessons.share')} link={link} onClose={() => setLink(null)} />}
    </>
  );
}
