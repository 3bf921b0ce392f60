import SaveGlyph from 'lucide-react-native/icons/download';
import Folder from 'lucide-react-native/icons/folder';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { canChooseDestination, chooseDestination } from '@/device/files/destination';
import { SHARES_BY_DOWNLOAD } from '@/device/files/sharer';
import { Button } from '@/ui/Button';
import { ButtonRow, GROWING } from '@/ui/ButtonRow';

import { backUpTo, fileNameOf, type SelectedItems, shareBackup, type Written } from '../backUp';
import type { Job } from './useJob';

interface Props {
  job: Job;
  code: string;
  selection?: SelectedItems;
  onStart: () => void;
  /** `verified` if the file was read back from where it will stay. */
  onWritten: (written: Written, verified: boolean) => Promise<void> | void;
}

/** The ways out for a file. A backup is best put where it can be checked, and a selection is meant for someone. */
export function SaveButtons({ job, code, selection, onStart, onWritten }: Props): ReactNode {
  const { t } = useTranslation();
  const toFolder = () =>
    job.run(async (begin) => {
      onStart();
      const destination = await chooseDestination(fileNameOf(selection));
      if (destination) await onWritten(await backUpTo(destination, code, begin, selection), true);
    });
  const toSheet = () =>
    job.run(async (begin) => {
      onStart();
      await onWritten(await shareBackup(code, begin, selection), false);
    });

  const folder = { glyph: Folder, label: t('backup.toFolder'), onPress: toFolder };
  const sheet = SHARES_BY_DOWNLOAD
    ? { glyph: SaveGlyph, label: t('backup.download'), onPress: toSheet }
    : { glyph: Share, label: t('backup.share'), onPress: toSheet };
  if (!canChooseDestination()) return <Button kind="primary" {...sheet} />;
  return (
    <ButtonRow>
      <Button {...(selection ? folder : sheet)} style={GROWING} />
      <Button kind="primary" {...(selection ? sheet : folder)} style={GROWING} />
    </ButtonRow>
  );
}
