import type { ReactNode } from 'react';

import type { Form } from '../scene';
import type { TargetLook } from '../targetSpecs';
import { Control } from './Control';

export function TargetLookControls<P extends TargetLook>({ form }: { form: Form<P> }): ReactNode {
  return (
    <>
      <Control form={form} name="sizeMm" unit={form.units.length} />
      <Control form={form} name="shape" />
      <Control form={form} name="color" />
      <Control form={form} name="bg" />
    </>
  );
}
