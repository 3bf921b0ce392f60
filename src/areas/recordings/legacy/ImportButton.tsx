import Import from 'lucide-react-native/icons/import';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { formatNumber } from '@/i18n/numbers';
import { Button } from '@/ui/Button';
import { Footer } from '@/ui/Screen';

import { pickAndImport, useImport } from './importLegacy';

export function ImportButton(): ReactNode {
  const { t } = useTranslation();
  const progress = useImport((state) => state.progress);
  const label = progress
    ? t('legacy.importing', { done: formatNumber(progress.done), total: formatNumber(progress.total) })
    : t('legacy.import');
  return (
    <Footer>
      <Button
        kind="primary"
        glyph={Import}
        label={label}
        disabled={progress !== null}
        onPress={() => void pickAndImport()}
      />
    </Footer>
  );
}
