import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from './Button';
import { type SetUpRoute, useNavigator } from './navigation';

/** Opens a tool's technique card from the tool's own header. */
export function GuideButton({ tool }: { tool: SetUpRoute }): ReactNode {
  const { t } = useTranslation();
  const navigator = useNavigator();
  return (
    <IconButton glyph={BookOpen} label={t('common.guide')} onPress={() => navigator.navigate('guide', { tool })} />
  );
}
