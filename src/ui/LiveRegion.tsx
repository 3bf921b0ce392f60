import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { Announcement } from '@/device/controls/Announcement';

/** A place where words come and go. A screen reader reads `text`, which is what it shows, whenever that changes. */
export function LiveRegion({ text, children, ...rest }: ViewProps & { text: string | null }): ReactNode {
  return (
    <View aria-live="polite" {...rest}>
      {children}
      <Announcement text={text ?? ''} />
    </View>
  );
}
