import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import { formatIn, SECONDS } from '@/i18n/units';
import type { ScreenGeometry } from '@/optics/geometry';
import { presetFromLink, type PresetRules } from '@/presets/presets';
import { numberSpec, type Preset } from '@/presets/specs';
import type { StimulusId } from '@/stimulus/scene';
import { LEAD_INS_S, type Settings, settings, useSettings } from '@/storage/settings';
import { Choice } from '@/ui/Choice';
import { useParams } from '@/ui/navigation';

type LeadIn = Pick<Settings, 'leadInS'>;

const limits = { unit: SECONDS, min: 0, max: Math.max(...LEAD_INS_S), step: 1 };
const specs = { leadInS: { ...numberSpec('setUp.leadIn', limits, 0), schema: v.picklist(LEAD_INS_S) } };
const leadInRules = { specs } as PresetRules<LeadIn>;

/** All that a set-up's link holds. The lead-in is in no preset, since one serves every tool. */
export const withLeadIn = <P extends Preset>(rules: PresetRules<P>): PresetRules<P & LeadIn> =>
  ({ ...rules, specs: { ...rules.specs, ...specs } }) as unknown as PresetRules<P & LeadIn>;

/** The lead-in, which a link that names one sets. */
export function useLeadIn(geometry: ScreenGeometry): LeadIn['leadInS'] {
  const linked = presetFromLink(leadInRules, useParams<StimulusId>(), geometry)?.preset.leadInS;
  useEffect(() => {
    if (linked !== undefined) void settings.update({ leadInS: linked });
  }, [linked]);
  return useSettings((state) => state.leadInS);
}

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
