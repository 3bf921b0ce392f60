import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type Paper, printer } from '@/device/drawing/printer';
import { Choice } from '@/ui/Choice';
import { ConfirmDialog } from '@/ui/ConfirmDialog';
import { Toggle } from '@/ui/Toggle';

import { isOnBlack } from '../chart/shapes';
import type { Look } from '../preset';
import type { Filled } from './captions';
import { printPage } from './printPage';

const PAPERS: Paper[] = ['a4', 'letter'];

interface Props {
  blank: Look;
  drawn: Filled | null;
  onClose: () => void;
}

export function PrintDialog({ blank, drawn, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const [paper, setPaper] = useState(printer.usualPaper);
  const [withDrawing, setWithDrawing] = useState(true);
  const [onWhite, setOnWhite] = useState(false);

  const chart = { ...((withDrawing && drawn) || blank), inverted: blank.inverted !== onWhite };
  return (
    <ConfirmDialog
      title={t('amsler.print.dialog')}
      text={t('amsler.print.how')}
      confirm={t('amsler.print.action')}
      onConfirm={() => printer.print(printPage(chart), paper)}
      onClose={onClose}
    >
      {paper && (
        <Choice
          label={t('amsler.print.paper')}
          options={PAPERS.map((value) => ({ value, label: t(`amsler.print.${value}`) }))}
          value={paper}
          onChange={setPaper}
        />
      )}
      {drawn && <Toggle label={t('amsler.print.withDrawing')} value={withDrawing} onChange={setWithDrawing} />}
      {isOnBlack(blank) && <Toggle label={t('amsler.print.onWhite')} value={onWhite} onChange={setOnWhite} />}
    </ConfirmDialog>
  );
}
