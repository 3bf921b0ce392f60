import type { ReactNode } from 'react';

import { Control, type Form } from '@/presets/Control';
import type { TargetLook } from '@/presets/targetSpecs';

export function TargetLookControls<P extends TargetLook>({ form }: { form: Form<P> }): ReactNode {
  return (
    <>
      <Control form={form} name="sizeMm" />
      <Control form={form} name="shape" />
      <Control form={form} name="color" />
      <Control form={form} name="bg" />
    </>
  );
}
