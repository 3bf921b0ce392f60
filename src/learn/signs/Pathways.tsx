import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Text as Lettering, Path, type PathProps } from 'react-native-svg';

import { SANS } from '@/device/controls/look';
import { formatNumber } from '@/i18n/numbers';
import { EYES } from '@/optics/eye';
import { Direction } from '@/ui/Direction';
import { Text } from '@/ui/Text';
import { type Colours, useColours } from '@/ui/theme';

import { nameOfPlace } from '../chooser/describe';
import { harmOf, type Lesion } from '../physiology/lesions';
import { OUTWARD } from '../physiology/pose';
import { type DiagramId, DIAGRAMS, diagramsOf, type StructureKind, PLACELESS } from './anatomy';

/** The strokes of each kind of part, from the lowest up. */
function pensOf({ ink, muted, edge, sunken, card }: Colours): Record<StructureKind, PathProps[]> {
  return {
    region: [{ fill: sunken, stroke: edge }],
    lobe: [{ fill: sunken, stroke: muted }],
    globe: [{ fill: card, stroke: ink, strokeWidth: 1.5 }],
    line: [{ stroke: edge }],
    dashed: [{ stroke: muted, strokeDasharray: '3 4' }],
    nerve: [{ stroke: ink, strokeWidth: 1.5 }],
    muscle: [
      { stroke: ink, strokeWidth: 7 },
      { stroke: sunken, strokeWidth: 5 },
    ],
    nucleus: [{ fill: muted }],
    hidden: [],
  };
}

/** A lesion is heavier than what is round it, and has a halo, so that colour is not needed to find it. */
function markOf(kind: StructureKind, { accent }: Colours): PathProps[] {
  const strokeWidth = kind === 'muscle' ? 7 : 3.5;
  const fill = kind === 'nucleus' || kind === 'lobe' ? accent : 'none';
  return [
    { stroke: accent, strokeOpacity: 0.22, strokeWidth: strokeWidth + 10 },
    { stroke: accent, strokeWidth, fill },
  ];
}

function Drawing({ id, lesions }: { id: DiagramId; lesions: readonly Lesion[] }): ReactNode {
  const colours = useColours();
  const { box, parts, numerals, landmarks } = DIAGRAMS[id];
  const [harm, pens] = [harmOf(lesions), pensOf(colours)];
  // Their right is on the viewer's left, as on the face. Each part is drawn on both sides before the next.
  const placed = parts.flatMap(([kind, d, ...sites]) =>
    EYES.map((side) => ({
      kind,
      side,
      shape: { d, transform: `scale(${-OUTWARD[side]} 1)` },
      harmed: sites.some((site) => harm[side][site] > 0),
    })),
  );
  const lettering = { fontFamily: SANS, fontSize: 12, textAnchor: 'middle', fill: colours.ink } as const;
  return (
    <Svg width="100%" height="100%" viewBox={`${box.x} ${box.y} ${box.width} ${box.height}`}>
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        {placed.flatMap(({ kind, shape }, part) =>
          pens[kind].map((pen, layer) => <Path key={`${part} ${layer}`} {...shape} {...pen} />),
        )}
        {placed.map(
          ({ kind, side, shape, harmed }, part) =>
            harmed && (
              <G key={part} testID={`lesion-${side}`}>
                {markOf(kind, colours).map((pen, layer) => (
                  <Path key={layer} {...shape} {...pen} />
                ))}
              </G>
            ),
        )}
      </G>
      {numerals.flatMap(([numeral, x, y]) =>
        [x, -x].map((at) => (
          <Lettering key={numeral + at} x={at} y={y + 4} {...lettering}>
            {numeral}
          </Lettering>
        )),
      )}
      {landmarks.map(([key, x, y], index) => (
        <Fragment key={key}>
          <Circle cx={x} cy={y} r={7.5} fill={colours.card} stroke={colours.edge} />
          <Lettering x={x} y={y + 4} {...lettering} fontSize={11}>
            {formatNumber(index + 1)}
          </Lettering>
        </Fragment>
      ))}
    </Svg>
  );
}

interface Props {
  lesions: readonly Lesion[];
  /** Enlarges the words for a projector. */
  zoom?: number;
  /** Fits the parent's height as well as its width. */
  fill?: boolean;
}

/** Names the places that the lesions harm, and marks them on each pathway that has one. */
export function Pathways({ lesions, zoom = 1, fill }: Props): ReactNode {
  const { t } = useTranslation();
  const sites = lesions.map(({ site }) => site);
  const placesIn = (id?: DiagramId) => [
    ...new Set(
      lesions
        .filter(({ site }) => !id || diagramsOf([site]).includes(id))
        .map(({ site, side }) => nameOfPlace(site, side)),
    ),
  ];
  const placeless = sites.length > 0 && sites.every((site) => PLACELESS.includes(site));
  const small = { variant: 'caption', tone: 'muted', centred: true, zoom: Math.max(1, 0.75 * zoom) } as const;
  return (
    <View style={[styles.whole, fill && styles.fill]}>
      <Text variant="label" tone="accent" centred={fill} zoom={zoom}>
        {placeless ? t('signs.noPlace') : placesIn().join(fill ? ' + ' : '\n')}
      </Text>
      <View style={[styles.diagrams, fill ? styles.fill : styles.wrapping]}>
        {diagramsOf(sites).map((id) => {
          const { box, landmarks } = DIAGRAMS[id];
          const label = t('signs.pathway.marked', {
            pathway: t(`signs.pathway.${id}`),
            places: placesIn(id).join(', '),
          });
          return (
            <View key={id} style={fill ? styles.fill : styles.diagram}>
              <Direction ltr aria-hidden style={styles.sides}>
                {EYES.map((side) => (
                  <Text key={side} {...small} style={styles.fill}>
                    {t(`chooser.side.${side}`)}
                  </Text>
                ))}
              </Direction>
              <Direction
                ltr
                accessible
                role="img"
                aria-label={label}
                style={fill ? styles.fill : { aspectRatio: box.width / box.height }}
              >
                <View aria-hidden style={StyleSheet.absoluteFill}>
                  <Drawing {...{ id, lesions }} />
                </View>
              </Direction>
              <View aria-hidden style={[styles.key, { columnGap: 12 * zoom }]}>
                {landmarks.map(([key], index) => (
                  <Text key={key} {...small}>{`${formatNumber(index + 1)} ${t(key)}`}</Text>
                ))}
              </View>
            </View>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  whole: { gap: 8 },
  diagrams: { flexDirection: 'row', justifyContent: 'center', gap: 16 },
  wrapping: { flexWrap: 'wrap' },
  diagram: { width: '100%', maxWidth: 340 },
  sides: { flexDirection: 'row' },
  key: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', paddingTop: 4 },
});
