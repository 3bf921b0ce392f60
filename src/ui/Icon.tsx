import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { type Colours, useColours } from './theme';

/** Import each from `lucide-react-native/icons/<name>`: the package's index would bundle them all. */
export type Glyph = LucideIcon;

interface Props {
  glyph: Glyph;
  tone?: keyof Colours;
  size?: number;
  /** For "back" and "onward", which follow the reading direction. An arrow that means left or right never does. */
  mirrors?: boolean;
}

export function Icon({ glyph: Shape, tone = 'ink', size = 22, mirrors }: Props): ReactNode {
  const colours = useColours();
  const { i18n } = useTranslation();
  return (
    <View aria-hidden style={mirrors && i18n.dir() === 'rtl' && { transform: [{ scaleX: -1 }] }}>
      <Shape color={colours[tone]} size={size} strokeWidth={1.75} />
    </View>
  );
}
