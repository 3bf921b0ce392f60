import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/ui/ConfirmDialog';
import { Toggle } from '@/ui/Toggle';

import type { AmslerChart } from '../saved/charts';
import { shareCharts } from './picture';

export function ExportDialog({ charts, onClose }: { charts: AmslerChart[]; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const [withLabel, setWithLabel] = useState(false);
  return (
    <ConfirmDialog
      title={t('amsler.export')}
      confirm={t('amsler.export')}
      onConfirm={() => shareCharts(charts, withLabel)}
      onClose={onClose}
    >
      {charts.some(({ label }) => label !== null) && (
        <Toggle label={t('amsler.withLabel')} value={withLabel} onChange={setWithLabel} />
      )}
    </ConfirmDialog>
  );
}
