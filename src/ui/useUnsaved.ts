import { type NavigationAction, usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';

import { askBeforeReload } from '@/device/restart';

/** While a screen holds work that is stored nowhere, Back is handed to `onLeave`, and a reload asks first. */
export function useUnsaved(unsaved: boolean, onLeave: (leaving: NavigationAction) => void): void {
  usePreventRemove(unsaved, ({ data }) => onLeave(data.action));
  useEffect(() => (unsaved ? askBeforeReload() : undefined), [unsaved]);
}
