// Props for keyboards and screen readers.
import { Platform } from 'react-native';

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
