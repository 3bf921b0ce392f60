import { useEffect, useState } from 'react';

import { readRecordingLog, type RecordingLog } from '@/storage/recordings';

/** Undefined until it has been read, and null if there is none. The id never changes. */
export function useRecordingLog(id: string): RecordingLog | null | undefined {
  const [log, setLog] = useState<RecordingLog | null>();
  useEffect(() => void readRecordingLog(id).then(setLog, () => setLog(null)), [id]);
  return log;
}
