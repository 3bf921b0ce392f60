import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { formatNumber } from '@/i18n/numbers';
import { readRecordingLog, type Recording, type RecordingLog } from '@/storage/recordings';
import { Loading } from '@/ui/Loading';
import { Note } from '@/ui/Note';
import { Header } from '@/ui/Screen';

import { ItemScreen } from '../ItemScreen';
import { headingOf, videoSection } from '../sections';
import { Player } from './Player';

function Viewer({ item }: { item: Recording }): ReactNode {
  const { t } = useTranslation();
  const { id, durationS, estimates } = item;
  const [estimate] = estimates;
  const [log, setLog] = useState<RecordingLog | null>();
  useEffect(() => void readRecordingLog(id).then(setLog, () => setLog(null)), [id]);

  if (log === undefined) {
    return (
      <>
        <Header title={headingOf(videoSection, item)} />
        <Loading />
      </>
    );
  }
  return (
    <Player section={videoSection} item={item} durationS={durationS} log={log}>
      {estimate && (
        <Note
          title={t('estimate.result', { mm: formatNumber(estimate.estimateMm, 1, 1) })}
          text={t('player.estimateText', { iris: formatNumber(estimate.assumedIrisMm, 1) })}
        />
      )}
    </Player>
  );
}

export function PlayerScreen(): ReactNode {
  return <ItemScreen section={videoSection} Viewer={Viewer} />;
}
