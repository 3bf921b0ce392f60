import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { printer } from '@/device/drawing/printer';
import type { FrameReader } from '@/device/video/framesTypes';
import type { Recording, Sheet } from '@/storage/recordings';
import { ConfirmDialog } from '@/ui/ConfirmDialog';
import { Toggle } from '@/ui/Toggle';

import { printSheet, shareSheet } from './exportSheet';

interface Props {
  way: 'export' | 'print';
  item: Recording;
  sheet: Sheet;
  reader: FrameReader;
  onClose: () => void;
}

/** Asks before the sheet leaves the app. The label and the date stay behind unless the user asks for them. */
export function ExportSheetDialog({ way, item, sheet, reader, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const [withLabel, setWithLabel] = useState(false);
  const [withDate, setWithDate] = useState(false);
  const about = { label: withLabel ? item.label : null, createdAt: withDate ? item.createdAt : null };
  const printing = way === 'print';
  return (
    <ConfirmDialog
      title={t(printing ? 'amsler.print.dialog' : 'recordings.export')}
      text={t('recordings.exportText')}
      confirm={t(printing ? 'amsler.print.action' : 'recordings.export')}
      onConfirm={() =>
        printing ? printSheet(reader, sheet, about, printer.usualPaper()) : shareSheet(reader, sheet, about)
      }
      onClose={onClose}
    >
      {item.label !== null && <Toggle label={t('recordings.withLabel')} value={withLabel} onChange={setWithLabel} />}
      <Toggle label={t('clip.withDate')} value={withDate} onChange={setWithDate} />
    </ConfirmDialog>
  );
}
