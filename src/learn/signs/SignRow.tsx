import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useNavigator } from '@/ui/navigation';
import { Row } from '@/ui/Row';

import type { ConditionId } from '../physiology/conditions';
import { otherNamesOf } from './search';

/** Opens a condition's page. */
export function SignRow({ id }: { id: ConditionId }): ReactNode {
  const { t } = useTranslation();
  const navigator = useNavigator();
  return <Row label={t(`condition.${id}`)} detail={otherNamesOf(id)} onPress={() => navigator.push('sign', { id })} />;
}
