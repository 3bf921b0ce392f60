import { useRef, useState } from 'react';

import { createQueue } from '@/device/queue';
import { type Recording, recordings, type Sheet } from '@/storage/recordings';

interface KeptSheet {
  /** Null while it is the proposed one. */
  adjusted: Sheet | null;
  /** The latest change shows, but could not be stored. */
  failed: boolean;
  keep(sheet: Sheet | null): void;
}

/** A change shows at once and is stored with the recording. Of a slider's many, a write takes only the latest. */
export function useSheet({ id, sheet: stored }: Recording): KeptSheet {
  const [unsaved, setUnsaved] = useState<{ sheet: Sheet | null; failed?: true } | null>(null);
  const [inTurn] = useState(createQueue);
  const changes = useRef(0);
  function keep(sheet: Sheet | null) {
    const change = ++changes.current;
    const isLatest = () => change === changes.current;
    setUnsaved({ sheet });
    inTurn(async () => isLatest() && recordings.update(id, { sheet })).then(
      () => isLatest() && setUnsaved(null),
      () => isLatest() && setUnsaved({ sheet, failed: true }),
    );
  }
  return { adjusted: unsaved ? unsaved.sheet : stored, failed: unsaved?.failed ?? false, keep };
}
