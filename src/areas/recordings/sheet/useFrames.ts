import { useEffect, useRef, useState } from 'react';

import { DownloadError } from '@/device/downloads';
import type { Sprite } from '@/device/drawing/painter';
import { createQueue } from '@/device/queue';
import type { FrameReader } from '@/device/video/framesTypes';
import { openFrames } from '@/device/video/readFrames';
import type { Key } from '@/i18n/language';
import { fitted } from '@/optics/crop';
import type { Sheet } from '@/storage/recordings';

import { readFrame } from './exportSheet';

/** Nine whole frames are held, so that a crop moves at once. At this size they take 33 MB. */
const LARGEST = { widthPx: 1280, heightPx: 1280 };

/** A video's reader while it is needed, or the words that say why there is none. Undefined until it is open. */
export function useReader(fileUri: string): FrameReader | Key | undefined {
  const [reader, setReader] = useState<FrameReader | Key>();
  useEffect(() => {
    const opening = openFrames(fileUri);
    opening.then(setReader, (error) =>
      setReader(error instanceof DownloadError ? 'error.download' : 'clip.unreadable'),
    );
    return () => void opening.then((opened) => opened.close()).catch(() => {});
  }, [fileUri]);
  return reader;
}

/** The whole frames that have been read so far, by position. One may lag behind a slider. */
export type Stills = Record<string, { atS: number; sprite: Sprite } | undefined>;

export function useStills(reader: FrameReader, sheet: Sheet): { stills: Stills; failed: boolean } {
  const [stills, setStills] = useState<Stills>({});
  const [failed, setFailed] = useState(false);
  const [inTurn] = useState(createQueue);
  const readAtS = useRef<Record<string, number>>({});
  useEffect(() => {
    let wanted = true;
    const maxWidthPx = fitted(reader.size, LARGEST).widthPx;
    void inTurn(async () => {
      let anyFailed = false;
      for (const [name, { atS }] of Object.entries(sheet)) {
        if (!wanted) return;
        if (readAtS.current[name] === atS) continue;
        const sprite = await readFrame(reader, atS, { maxWidthPx }).catch(() => null);
        anyFailed ||= !sprite;
        readAtS.current[name] = sprite ? atS : NaN;
        setStills((before) => ({ ...before, [name]: sprite ? { atS, sprite } : undefined }));
      }
      setFailed(anyFailed);
    });
    return () => void (wanted = false);
  }, [reader, sheet, inTurn]);
  return { stills, failed };
}
