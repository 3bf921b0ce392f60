import { useIsFocused } from '@react-navigation/native';

import { type KeyHandlers, useKeys } from '@/device/controls/useKeys';

/** Keys for a screen that stays mounted under the next. */
export function useScreenKeys(handlers: KeyHandlers): void {
  useKeys(useIsFocused() ? handlers : {});
}
