import { useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';

import { DownloadError } from '@/device/downloads';
import { type OpenVideo, openVideo } from '@/device/video/openVideo';

/** A private video while it is shown: undefined until it is open, null if it cannot be had. The name never changes. */
export function useOpenVideo(name: string): OpenVideo | null | undefined {
  const [video, setVideo] = useState<OpenVideo | null>();
  const { showBoundary } = useErrorBoundary();
  useEffect(() => {
    let wanted = true;
    const opening = openVideo(name).catch((error: unknown) => {
      if (wanted && error instanceof DownloadError) showBoundary(error);
      return null;
    });
    void opening.then((opened) => wanted && setVideo(opened));
    return () => {
      wanted = false;
      void opening.then((opened) => opened?.release());
    };
  }, [name, showBoundary]);
  return video;
}
