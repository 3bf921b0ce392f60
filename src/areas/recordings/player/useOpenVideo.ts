import { useEffect, useState } from 'react';

import { files } from '@/device/files/files';
import { type OpenVideo, openVideo } from '@/device/video/openVideo';

/** For a browser that could not download the code that reads videos. */
async function openPlainly(name: string): Promise<OpenVideo | null> {
  const file = await files.open(name);
  return file && { ...file, container: null };
}

/** A private video while it is shown: undefined until it is open, null if it cannot be had. The name never changes. */
export function useOpenVideo(name: string): OpenVideo | null | undefined {
  const [video, setVideo] = useState<OpenVideo | null>();
  useEffect(() => {
    let wanted = true;
    const opening = openVideo(name)
      .catch(() => openPlainly(name))
      .catch(() => null);
    void opening.then((opened) => wanted && setVideo(opened));
    return () => {
      wanted = false;
      void opening.then((opened) => opened?.release());
    };
  }, [name]);
  return video;
}
