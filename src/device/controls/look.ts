import { Platform, type ViewProps, type ViewStyle } from 'react-native';

/** The system's own faces, which cover every script that the system does. */
export const SERIF = Platform.select({
  ios: 'Georgia',
  android: 'serif',
  default: '"Iowan Old Style", Charter, Georgia, "Noto Serif", serif',
});

export const SANS = Platform.select({ web: 'system-ui, -apple-system, "Segoe UI", Roboto, "Noto Sans", sans-serif' });

const inBrowser = (style: object): ViewStyle => (Platform.OS === 'web' ? style : {});

/** Gives a view its own layer, so that moving it repaints nothing. */
export const MOVING = inBrowser({ willChange: 'transform' });

/** Stops the browser from scrolling, zooming or selecting under a drag. */
export const DRAGGABLE = inBrowser({ touchAction: 'none', userSelect: 'none' });

/** A phone takes a view's direction as a style, a browser as an attribute. */
export function directionProps(direction: 'ltr' | 'rtl', style: ViewProps['style']): ViewProps {
  return Platform.OS === 'web' ? ({ dir: direction, style } as ViewProps) : { style: [style, { direction }] };
}

/** The browser presses only buttons on Space. Switches and radio buttons need it too. */
export function pressOnSpace(press: () => void): object {
  const onKeyDown = (event: KeyboardEvent) => {
    if (event.key !== ' ') return;
    event.preventDefault();
    event.stopPropagation();
    press();
  };
  return Platform.OS === 'web' ? { onKeyDown } : {};
}

const ARROW_STEPS: Partial<Record<string, number>> = { ArrowRight: 1, ArrowUp: 1, ArrowLeft: -1, ArrowDown: -1 };

/** Lets the arrow keys adjust a view that has the role of a slider. */
export function sliderKeys(adjust: (steps: number) => void): object {
  const onKeyDown = (event: KeyboardEvent) => {
    const steps = ARROW_STEPS[event.key];
    if (!steps) return;
    event.preventDefault();
    adjust(steps);
  };
  return Platform.OS === 'web' ? { onKeyDown } : {};
}

/** Tells screen readers, and a browser's choice of font, the language of a view's text. It keeps its `dir`. */
export const languageProps = (language: string, dir: 'ltr' | 'rtl'): object =>
  Platform.OS === 'web' ? { lang: language, dir } : { accessibilityLanguage: language };

/** Has a screen reader say a control's label as its name, and the caption inside it as a description. */
export function captionedProps(
  label: string,
  caption: string | undefined,
  id: string,
): Record<'control' | 'caption', object> {
  return Platform.OS === 'web'
    ? { control: { 'aria-describedby': caption && id }, caption: { id, 'aria-hidden': true } }
    : { control: { 'aria-label': label, accessibilityHint: caption }, caption: {} };
}
