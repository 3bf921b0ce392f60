import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { pressOnSpace } from '@/device/controls/access';
import { type Eye, EYES } from '@/optics/eye';
import { Choice } from '@/ui/Choice';
import { Direction } from '@/ui/Direction';
import { Pressable } from '@/ui/Pressable';
import { Fold } from '@/ui/Section';
import { Text } from '@/ui/Text';
import { RADIUS_PX, themedStyles, TOUCH_PX } from '@/ui/theme';
import { useLayout } from '@/ui/useLayout';

import { GRADES, USUAL_SEVERITIES } from '../physiology/conditions';
import { harmOf, type Lesion, MIDLINE_SITES, type Site, SITE_GROUPS, type SiteGroup } from '../physiology/lesions';
import { nameOfPlace, nameOfSite } from './describe';

interface Props {
  lesions: readonly Lesion[];
  onChange: (lesions: Lesion[]) => void;
}

interface SiteProps {
  site: Site;
  severities: Record<Eye, number>;
  set: (side: Eye, severity: number) => void;
}

/** A link or a condition may give a severity that lies between the grades. */
const nearest = (severity: number) =>
  USUAL_SEVERITIES.reduce((best, each) => (Math.abs(each - severity) < Math.abs(best - severity) ? each : best));

/** A switch for each side, and a grade for each that is on. */
function SiteRow({ site, severities, set }: SiteProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  // The switches drop to a line of their own where the name's longest word would not fit beside them.
  const namePx =
    10 *
    useLayout().textScale *
    Math.max(
      10,
      ...nameOfSite(site)
        .split(' ')
        .map((word) => word.length),
    );
  const midline = MIDLINE_SITES.includes(site);
  const sides = midline ? EYES.slice(0, 1) : EYES;
  const grades = GRADES.map((grade, index) => ({ value: USUAL_SEVERITIES[index], label: t(`chooser.grade.${grade}`) }));
  return (
    <View style={styles.site}>
      <View style={styles.line}>
        <Text aria-hidden style={[styles.name, { flexBasis: namePx }]}>
          {nameOfSite(site)}
        </Text>
        <Direction ltr style={styles.switches}>
          {sides.map((side) => {
            const on = severities[side] > 0;
            const toggle = () => set(side, on ? 0 : 1);
            return (
              <Pressable
                key={side}
                role="checkbox"
                aria-label={`${nameOfSite(site)} · ${t(`chooser.side.${midline ? 'both' : side}`)}`}
                aria-checked={on}
                onPress={toggle}
                {...pressOnSpace(toggle)}
                style={({ pressed }) => [styles.switch, pressed && styles.pressed, on && styles.on]}
              >
                <Text variant="label" tone={on ? 'paper' : 'ink'} centred>
                  {t(`chooser.side.${midline ? 'both' : side}`)}
                </Text>
              </Pressable>
            );
          })}
        </Direction>
      </View>
      {sides
        .filter((side) => severities[side] > 0)
        .map((side) => (
          <Choice
            key={side}
            label={nameOfPlace(site, side)}
            hideLabel={midline || severities.R === 0 || severities.L === 0}
            options={grades}
            value={nearest(severities[side])}
            onChange={(severity) => set(side, severity)}
          />
        ))}
    </View>
  );
}

/** Switches single muscles, nerves and pathways. */
export function Builder({ lesions, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const { R, L } = harmOf(lesions);
  const setter = (site: Site) => (side: Eye, severity: number) => {
    const others = lesions.filter(
      (each) => each.site !== site || (each.side !== side && !MIDLINE_SITES.includes(site)),
    );
    onChange(severity > 0 ? [...others, { site, side, severity }] : others);
  };
  return (
    <View>
      {(Object.keys(SITE_GROUPS) as SiteGroup[]).map((group) => (
        <Fold
          key={group}
          title={t(`chooser.sites.${group}`)}
          startsOpen={SITE_GROUPS[group].some((site) => R[site] + L[site] > 0)}
        >
          {SITE_GROUPS[group].map((site) => (
            <SiteRow key={site} site={site} severities={{ R: R[site], L: L[site] }} set={setter(site)} />
          ))}
        </Fold>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  site: { paddingVertical: 3 },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'flex-end', gap: 6 },
  name: { flexGrow: 1 },
  switches: { flexDirection: 'row', flexWrap: 'wrap', gap: 2, minWidth: 124, maxWidth: '100%' },
  switch: {
    flexGrow: 1,
    minWidth: 60,
    minHeight: TOUCH_PX,
    paddingHorizontal: 6,
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colours.edge,
    borderRadius: RADIUS_PX,
  },
  pressed: { backgroundColor: colours.rule },
  on: { backgroundColor: colours.ink, borderColor: colours.ink },
}));
