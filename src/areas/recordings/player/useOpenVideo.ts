import { useEffect, useState } from 'react';

import { type OpenVideo, openVideo } from '@/device/video/openVideo';

/** A private video while it is shown: undefined until it is open, null if it cannot be had. The name never changes. */
export function useOpenVideo(name: string): OpenVideo | null | undefined {
  const [video, setVideo] = useState<OpenVideo | null>();
  useEffect(() => {
    let wanted = true;
    const opening = openVideo(name).catch(() => null);
    void opening.then((opened) => wanted && setVideo(opened));
    return () => {
      wanted = false;
      void opening.then((opened) => opened?.release());
    };
  }, [name]);
  return video;
}
