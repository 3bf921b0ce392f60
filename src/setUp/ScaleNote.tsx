import Ruler from 'lucide-react-native/icons/ruler';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useScale } from '@/storage/calibration';
import { Icon } from '@/ui/Icon';
import { useNavigator } from '@/ui/navigation';
import { Note } from '@/ui/Note';
import { Row } from '@/ui/Row';

/** Says why sizes are in px, when they are. */
export function ScaleNote(): ReactNode {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const { fault } = useScale();
  if (fault === null) return null;
  if (fault === 'notToScale') return <Note text={t('setUp.notToScale')} />;
  if (fault !== 'notCalibrated') return <Note caution text={t(`gauge.${fault}`)} />;
  return (
    <Row
      leading={<Icon glyph={Ruler} tone="accent" />}
      label={t('setUp.calibrate')}
      onPress={() => navigator.navigate('calibration')}
    />
  );
}
