import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { formatIn, SECONDS } from '@/i18n/units';
import { LEAD_INS_S, settings, useSettings } from '@/storage/settings';
import { Choice } from '@/ui/Choice';

export function LeadInChoice(): ReactNode {
  const { t } = useTranslation();
  return (
    <Choice
      label={t('setUp.leadIn')}
      options={LEAD_INS_S.map((value) => ({ value, label: value ? formatIn(SECONDS, value) : t('common.none') }))}
      value={useSettings((state) => state.leadInS)}
      onChange={(leadInS) => void settings.update({ leadInS })}
    />
  );
}
