import type { ComponentType, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Recording, RecordingLog } from '@/storage/recordings';
import { Loading } from '@/ui/Loading';
import { Header } from '@/ui/Screen';

import { useRecordingLog } from './useRecordingLog';

export interface RecordingProps {
  item: Recording;
  log: RecordingLog | null;
}

/** A viewer for `ItemScreen` that waits for the recording's log. It starts afresh with each trim, unless it is `whole`. */
export function withLog(
  Viewer: ComponentType<RecordingProps>,
  { whole = false } = {},
): ComponentType<{ item: Recording }> {
  return function WithLog({ item }): ReactNode {
    const { t } = useTranslation();
    const log = useRecordingLog(item.id);
    if (log !== undefined) return <Viewer key={whole ? '' : JSON.stringify(item.trim)} item={item} log={log} />;
    return (
      <>
        <Header title={t('recordings.videos')} />
        <Loading />
      </>
    );
  };
}
