import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

/**
 * While a dialog holds unsaved text, the first Back only warns and the second closes it. Back also closes a keyboard,
 * and is easily pressed once too often. A browser's would leave the whole screen.
 */
export function useSecondBack(unsaved: boolean, onClose: () => void): { back: () => void; warned: boolean } {
  const [warned, setWarned] = useState(false);
  const back = !unsaved || warned ? onClose : () => setWarned(true);
  usePreventRemove(unsaved, back);
  return { back, warned };
}
