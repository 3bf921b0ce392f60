import { type NavigationAction, useIsFocused, usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useEffect, useRef } from 'react';

import { KeepAwake } from '@/device/screen/KeepAwake';
import { useNavigator } from '@/ui/navigation';

import { LabelDialog } from './LabelDialog';
import { isFilming, type Recorder } from './recorder';

/** Keeps the display on while recording. Leaving waits until the video is saved and its label has been asked for. */
export function RecordingKeeper({ recorder }: { recorder: Recorder }): ReactNode {
  const navigator = useNavigator();
  const focused = useIsFocused();
  const state = recorder.use();
  const { last, askLabel, parts, trouble } = state;
  const filming = isFilming(state);

  const leaving = useRef<NavigationAction>(null);
  const busy = filming || ((askLabel || parts.length > 0) && focused);
  usePreventRemove(busy, ({ data }) => {
    leaving.current = data.action;
    void recorder.finish();
  });
  useEffect(() => {
    const action = leaving.current;
    if (busy || !action) return;
    leaving.current = null;
    // The screen stays to say that a save failed.
    if (!trouble) navigator.dispatch(action);
  }, [busy, navigator, trouble]);

  if (filming) return <KeepAwake />;
  if (!last || !askLabel || !focused) return null;
  return (
    <LabelDialog
      recording={last}
      ids={parts.length > 0 ? parts : [last.id]}
      cutShort={trouble === 'full' || trouble === 'interrupted' ? trouble : null}
      onClose={() => recorder.use.setState({ askLabel: false, parts: [], trouble: null })}
    />
  );
}
