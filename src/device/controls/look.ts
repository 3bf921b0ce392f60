import { Platform, type ViewProps, type ViewStyle } from 'react-native';

/** The system's own faces, which cover every script that the system does. */
export const SERIF = Platform.select({
  ios: 'Georgia',
  android: 'serif',
  default: '"Iowan Old Style", Charter, Georgia, "Noto Serif", serif',
});

export const SANS = Platform.select({ web: 'system-ui, -apple-system, "Segoe UI", Roboto, "Noto Sans", sans-serif' });

export const MONOSPACE = Platform.select({
  ios: 'Menlo',
  android: 'monospace',
  default: 'ui-monospace, Menlo, Consolas, monospace',
});

const inBrowser = (style: object): ViewStyle => (Platform.OS === 'web' ? style : {});

/** Gives a view its own layer, so that moving it repaints nothing. */
export const MOVING = inBrowser({ willChange: 'transform' });

/** Stops the browser from scrolling, zooming or selecting under a drag. */
export const DRAGGABLE = inBrowser({ touchAction: 'none', userSelect: 'none' });

/** A phone takes a view's direction as a style, a browser as an attribute. */
export function directionProps(direction: 'ltr' | 'rtl', style: ViewProps['style']): ViewProps {
  return Platform.OS === 'web' ? ({ dir: direction, style } as ViewProps) : { style: [style, { direction }] };
}
