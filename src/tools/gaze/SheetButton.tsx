import Grid from 'lucide-react-native/icons/grid-3x3';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from '@/ui/Button';
import { useNavigator } from '@/ui/navigation';

interface Props extends Pick<ButtonProps, 'style'> {
  /** The recording's. */
  id: string;
  /** Takes the current screen's place. A stage left underneath would keep the full screen and the keys. */
  replaces?: boolean;
}

/** Opens a recording's nine-gaze sheet. */
export function SheetButton({ id, replaces, style }: Props): ReactNode {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const open = () => (replaces ? navigator.replace('gazeSheet', { id }) : navigator.navigate('gazeSheet', { id }));
  return <Button glyph={Grid} label={t('sheet.name')} onPress={open} style={style} />;
}
