import { type ReactNode, useEffect, useState } from 'react';

import { readRecordingLog, type Recording, type RecordingLog } from '@/storage/recordings';
import { Loading } from '@/ui/Loading';
import { Header } from '@/ui/Screen';

import { ItemScreen } from '../ItemScreen';
import { headingOf, videoSection } from '../sections';
import { Estimates } from './Estimates';
import { Player } from './Player';

function Viewer({ item }: { item: Recording }): ReactNode {
  const { id, durationS, estimates } = item;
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
      <Estimates estimates={estimates} />
    </Player>
  );
}

export function PlayerScreen(): ReactNode {
  return <ItemScreen section={videoSection} Viewer={Viewer} />;
}
