import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from './ConfirmDialog';
import { Toggle } from './Toggle';

interface Props {
  /** There is a label that could go with it. */
  hasLabel: boolean;
  onExport: (withLabel: boolean) => Promise<unknown>;
  onClose: () => void;
}

/** Asks before a stored item leaves the app. Its label stays behind unless the user asks for it. */
export function ExportDialog({ hasLabel, onExport, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const [withLabel, setWithLabel] = useState(false);
  return (
    <ConfirmDialog
      title={t('recordings.export')}
      text={t('recordings.exportText')}
      confirm={t('recordings.export')}
      onConfirm={() => onExport(withLabel)}
      onClose={onClose}
    >
      {hasLabel && <Toggle label={t('recordings.withLabel')} value={withLabel} onChange={setWithLabel} />}
    </ConfirmDialog>
  );
}
