import Columns2 from 'lucide-react-native/icons/columns-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/ui/Button';
import { ButtonRow, GROWING } from '@/ui/ButtonRow';
import { type RouteTaking, useNavigator } from '@/ui/navigation';
import { Footer } from '@/ui/Screen';
import { Text } from '@/ui/Text';

interface Props {
  route: RouteTaking<{ ids: string[] }>;
  /** The ids picked so far, oldest first. Null until picking begins. */
  picked: string[] | null;
  onChange: (picked: string[] | null) => void;
}

export function CompareBar({ route, picked, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const navigator = useNavigator();
  return (
    <Footer>
      <ButtonRow>
        {picked && (
          <>
            <Text aria-live="polite" tone="muted" style={{ width: '100%' }}>
              {t('recordings.pickTwo')}
            </Text>
            <Button label={t('common.cancel')} onPress={() => onChange(null)} style={GROWING} />
          </>
        )}
        <Button
          kind={picked ? 'primary' : 'outlined'}
          glyph={picked ? undefined : Columns2}
          label={t('recordings.compare')}
          disabled={picked !== null && picked.length < 2}
          onPress={() => (picked ? navigator.navigate(route, { ids: picked }) : onChange([]))}
          style={GROWING}
        />
      </ButtonRow>
    </Footer>
  );
}
