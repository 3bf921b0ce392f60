import { useEffect, useState } from 'react';

import { useOnBackground } from '@/device/useOnBackground';
import { useNavigator } from '@/ui/navigation';

import { createRecorder, type Recorder, type RecorderOptions } from './recorder';

/**
 * A screen's recorder, which stops and saves in the background and when the screen is left. The hook never renders
 * its caller again: the parts that show the recorder follow it themselves.
 */
export function useRecording(options: RecorderOptions): Recorder {
  const [recorder] = useState(() => createRecorder(options));
  const navigator = useNavigator();
  // Android reports the background during a permission prompt.
  useOnBackground(() => recorder.use.getState().phase !== 'asking' && recorder.stop());
  useEffect(() => navigator.addListener('blur', recorder.stop), [navigator, recorder]);
  useEffect(() => recorder.stop, [recorder]);
  return recorder;
}
