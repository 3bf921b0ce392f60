import Import from 'lucide-react-native/icons/import';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { formatNumber } from '@/i18n/numbers';
import { Button } from '@/ui/Button';
import { Footer } from '@/ui/Screen';
import { Text } from '@/ui/Text';

import { pickAndImport, useImport } from './importLegacy';

export function ImportButton(): ReactNode {
  const { t } = useTranslation();
  const progress = useImport((state) => state.progress);
  return (
    <Footer>
      {progress && (
        <Text centred>
          {t('legacy.importing', { done: formatNumber(progress.done), total: formatNumber(progress.total) })}
        </Text>
      )}
      <Button
        kind="primary"
        glyph={Import}
        label={t('legacy.import')}
        disabled={progress !== null}
        onPress={() => void pickAndImport()}
      />
    </Footer>
  );
}
