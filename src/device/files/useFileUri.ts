import { useEffect, useState } from 'react';

import { files } from './files';

/** The address of a private file while it is shown: undefined until it is known, null if the file cannot be had. */
export function useFileUri(name: string | null): string | null | undefined {
  const [opened, setOpened] = useState<{ name: string; uri: string | null }>();
  useEffect(() => {
    if (name === null) return;
    let wanted = true;
    const opening = files.open(name).catch(() => null);
    void opening.then((file) => wanted && setOpened({ name, uri: file?.uri ?? null }));
    return () => {
      wanted = false;
      setOpened(undefined);
      void opening.then((file) => file?.release());
    };
  }, [name]);
  if (name === null) return null;
  return opened?.name === name ? opened.uri : undefined;
}
