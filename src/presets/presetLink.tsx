import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenGeometry } from '@/optics/geometry';
import { linkTo } from '@/ui/links';
import { type SetUpRoute, useParams } from '@/ui/navigation';
import { Note } from '@/ui/Note';
import { ShareLink } from '@/ui/ShareLink';

import { presetFromLink, type PresetRules, presetToLink, settingNamed } from './presets';
import type { Preset } from './specs';

const MAX_NAMES_CHARS = 80;

interface Props<P> {
  rules: PresetRules<P>;
  geometry: ScreenGeometry;
}

/** Names what the link that opened this set-up asked for and did not get. */
export function LinkFaults<P extends Preset>({ rules, geometry }: Props<P>): ReactNode {
  const { t } = useTranslation();
  const params = useParams<SetUpRoute>();
  const refused = presetFromLink(rules, params, geometry)?.refused ?? [];
  const bad = refused.map((name) => `${t(rules.specs[name].label)} (${String(name)})`).join(', ');
  const unknown = Object.keys(params)
    .filter((name) => !settingNamed(rules, name))
    .join(', ');
  return (
    <>
      {bad !== '' && <Note caution text={t('link.refused', { names: bad })} />}
      {unknown !== '' && <Note caution text={t('link.ignored', { names: unknown.slice(0, MAX_NAMES_CHARS) })} />}
    </>
  );
}

interface ShareProps<P> {
  rules: PresetRules<P>;
  tool: string;
  preset: P;
  onClose: () => void;
}

export function ShareSetUp<P extends Preset>({ tool, rules, preset, onClose }: ShareProps<P>): ReactNode {
  const { t } = useTranslation();
  const link = linkTo(tool, presetToLink(rules, preset));
  return <ShareLink title={t('setUp.share')} link={link} onClose={onClose} />;
}
