import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Phrase } from '@/i18n/language';
import { LiveRegion } from '@/ui/LiveRegion';
import { Text } from '@/ui/Text';
import { MARGIN_PX, RADIUS_PX, themedStyles } from '@/ui/theme';

/** The written cue, on a ground of its own so that it reads over a picture or a flash. */
export function Cue({ cue }: { cue: Phrase | null }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const words = cue && t(cue.key, { count: cue.count });
  return (
    <LiveRegion text={words} style={styles.band}>
      {cue && (
        <Text variant="title" centred style={[styles.cue, cue.key === 'stage.countdown' && styles.count]}>
          {words}
        </Text>
      )}
    </LiveRegion>
  );
}

const useStyles = themedStyles((colours) => ({
  band: { paddingHorizontal: MARGIN_PX, alignItems: 'center', pointerEvents: 'none' },
  cue: {
    paddingHorizontal: 14,
    paddingVertical: 6,
    borderRadius: RADIUS_PX,
    overflow: 'hidden',
    backgroundColor: colours.paper,
  },
  count: { paddingHorizontal: 24, fontSize: 44, lineHeight: 52, fontVariant: ['lining-nums', 'tabular-nums'] },
}));
