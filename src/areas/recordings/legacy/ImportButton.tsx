import Import from 'lucide-react-native/icons/import';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/ui/Button';
import { ProgressBar } from '@/ui/ProgressBar';
import { Footer } from '@/ui/Screen';

import { pickAndImport, useImport } from './importLegacy';

export function ImportButton(): ReactNode {
  const { t } = useTranslation();
  const progress = useImport((state) => state.progress);
  return (
    <Footer>
      {progress && <ProgressBar label={t('legacy.import')} progress={progress} />}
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
