// Never run. `tsc` fails here if one of these mistakes ever compiles.
import type { Navigator, Screens } from '@/ui/navigation';

export function mistakes(navigator: Navigator): Screens {
  // @ts-expect-error No such route.
  navigator.navigate('amslerStaeg');
  // @ts-expect-error No such parameter.
  navigator.navigate('amslerChart', { id: 'a', prest: 'b' });
  // @ts-expect-error A parameter is missing.
  navigator.navigate('amslerStage');
  // @ts-expect-error No such tool.
  navigator.navigate('guide', { tool: 'amsle' });
  // @ts-expect-error No such screen.
  return { amslerStaeg: () => null };
}
