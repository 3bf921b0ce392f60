import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Control, type Form } from '@/presets/Control';
import type { ForInfants } from '@/presets/targetSpecs';

export function InfantControls<P extends ForInfants>({ form }: { form: Form<P> }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Control form={form} name="chime" detail={t('setUp.chimeDetail')} />
      <Control form={form} name="guard" detail={t('setUp.guardDetail')} />
    </>
  );
}
