import * as v from 'valibot';

import type { Recorder } from '@/capture/recorder';
import type { Access } from '@/capture/useCameraAccess';
import { createRowStore } from '@/storage/rowStore';

const SourceSchema = v.picklist(['torch', 'screen']);

type Source = v.InferOutput<typeof SourceSchema>;

/** The light that the user chose. It suits one device, so it is no part of a preset, a link or a lesson. */
export const sourceStore = createRowStore<{ source: Source }>('reflexLight', v.object({ source: SourceSchema }), {
  source: 'torch',
});

export interface Lamp {
  source: Source;
  /** The torch is out of reach, whatever was chosen. */
  screenOnly: boolean;
  /** It would light if asked. A camera loses its torch while a recording starts or ends. */
  ready: boolean;
}

export function useLamp(recorder: Recorder, access: Access): Lamp {
  const chosen = sourceStore.use((state) => state.source);
  const { camera, phase, cameraFailed } = recorder.use();
  const screenOnly = (access !== 'granted' && access !== 'asking') || cameraFailed || camera?.hasTorch === false;
  const source = screenOnly ? 'screen' : chosen;
  const settled = phase === 'idle' || phase === 'recording';
  return { source, screenOnly, ready: settled && (source === 'screen' || camera !== null) };
}
