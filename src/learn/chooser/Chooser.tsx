import QrCode from 'lucide-react-native/icons/qr-code';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EYES } from '@/optics/eye';

import { Button, IconButton } from '@/ui/Button';
import { Choice } from '@/ui/Choice';
import { Dialog } from '@/ui/Dialog';
import { type LinkParams, linkTo } from '@/ui/links';
import { Fold } from '@/ui/Section';
import { ShareLink } from '@/ui/ShareLink';
import { useColours } from '@/ui/theme';
import { useLayout } from '@/ui/useLayout';

import {
  CONDITION_GROUPS,
  type ConditionGroup,
  type ConditionId,
  conditionOf,
  CONDITIONS,
  GRADES,
  hasGrades,
  lesionsOf,
  type Named,
} from '../physiology/conditions';
import { type Lesion, writeLesions } from '../physiology/lesions';
import { Builder } from './Builder';
import { describeLesions } from './describe';

interface Props {
  lesions: readonly Lesion[];
  /** Called at each change, so that the patient is ready when the chooser closes. */
  onChange: (lesions: Lesion[]) => void;
  onClose: () => void;
  /** The rest of the set-up, for its link. */
  linkParams?: Partial<LinkParams>;
}

const [COMMON, ...FOLDED] = Object.keys(CONDITION_GROUPS) as ConditionGroup[];

const idsIn = (group: ConditionGroup) => Object.keys(CONDITION_GROUPS[group]) as ConditionId[];

/** A longer word than this may break in half of a phone's width. */
const LONGEST_WORD = 13;

interface ConditionsProps {
  /** Null is healthy, and lesions that have no name give none. */
  value?: ConditionId | null;
  /** Offers a healthy patient too. */
  orHealthy?: boolean;
  onChange: (id: ConditionId | null) => void;
  /** Stands under the group that holds the chosen condition. */
  details: ReactNode;
}

/** One condition of them all, with the rarer ones folded away. */
export function Conditions({ value, orHealthy, onChange, details }: ConditionsProps): ReactNode {
  const { t } = useTranslation();
  const { largeText } = useLayout();
  const holdsChosen = (group: ConditionGroup) => idsIn(group).some((id) => id === value);
  function choice(group: ConditionGroup) {
    const options = [
      ...idsIn(group).map((id) => ({ value: id, label: t(`condition.${id}`) })),
      ...(orHealthy && group === COMMON ? [{ value: null, label: t('chooser.healthy') }] : []),
    ].map((option) => ({
      ...option,
      wholeRow: option.label.split(/[\s-]/).some((word) => word.length > LONGEST_WORD),
    }));
    return (
      <>
        <Choice
          label={t(`chooser.conditions.${group}`)}
          hideLabel={group !== COMMON}
          columns={largeText ? 1 : 2}
          options={options}
          value={value}
          onChange={(id) => onChange(id ?? null)}
        />
        {holdsChosen(group) && details}
      </>
    );
  }
  return (
    <View>
      {choice(COMMON)}
      {FOLDED.map((group) => (
        <Fold key={group} title={t(`chooser.conditions.${group}`)} startsOpen={holdsChosen(group)}>
          {choice(group)}
        </Fold>
      ))}
    </View>
  );
}

function SideAndGrade({ named, onChange }: { named: Named; onChange: (named: Named) => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={[styles.details, { borderColor: useColours().edge }]}>
      {!CONDITIONS[named.id].symmetric && (
        <Choice
          ltr
          hideLabel
          label={t('chooser.sideLabel')}
          options={EYES.map((value) => ({ value, label: t(`chooser.side.${value}`) }))}
          value={named.side}
          onChange={(side) => onChange({ ...named, side })}
        />
      )}
      {hasGrades(named.id) && (
        <Choice
          hideLabel
          label={t('chooser.gradeLabel')}
          options={GRADES.map((value) => ({ value, label: t(`chooser.grade.${value}`) }))}
          value={named.grade}
          onChange={(grade) => onChange({ ...named, grade })}
        />
      )}
    </View>
  );
}

/** Chooses the patient's lesions, by a condition's name or one by one, and shares them as a link. */
export function Chooser({ lesions, onChange, onClose, linkParams }: Props): ReactNode {
  const { t } = useTranslation();
  const { heightPx, cramped } = useLayout();
  const named = conditionOf(lesions);
  const [building, setBuilding] = useState(!named && lesions.length > 0);
  const [sharing, setSharing] = useState(false);
  // A side and a grade carry over from one condition to the next, also past one that has none.
  const [kept, setKept] = useState<Omit<Named, 'id'>>(named ?? { side: 'R', grade: 'complete' });

  function choose({ id, side, grade }: Named) {
    setKept({ side: CONDITIONS[id].symmetric ? kept.side : side, grade: hasGrades(id) ? grade : kept.grade });
    onChange(lesionsOf(id, side, grade));
  }

  const details = !building && named && <SideAndGrade named={named} onChange={choose} />;
  // They stay under the thumb, where there is the height for that.
  const pinned = heightPx >= 560 && !cramped;
  const actions = (
    <>
      {pinned && details}
      <IconButton kind="outlined" glyph={QrCode} label={t('chooser.share')} onPress={() => setSharing(true)} />
      <Button kind="primary" label={t('common.done')} onPress={onClose} style={styles.done} />
    </>
  );
  const params = Object.entries({ lesions: writeLesions(lesions), ...linkParams }).filter(([, value]) => value);
  return (
    <Dialog title={t('chooser.title')} onClose={onClose} actions={actions}>
      <View>
        <Choice
          hideLabel
          label={t('chooser.mode')}
          options={[
            { value: false, label: t('chooser.named') },
            { value: true, label: t('chooser.own') },
          ]}
          value={building}
          onChange={setBuilding}
        />
        {building ? (
          <Builder {...{ lesions, onChange }} />
        ) : (
          <Conditions
            orHealthy
            details={!pinned && details}
            value={lesions.length === 0 ? null : named?.id}
            onChange={(id) => (id ? choose({ ...kept, id }) : onChange([]))}
          />
        )}
      </View>
      {building && lesions.length > 0 && <Button label={t('chooser.switchOff')} onPress={() => onChange([])} />}
      {sharing && (
        <ShareLink
          title={describeLesions(lesions)}
          link={linkTo('patient', Object.fromEntries(params) as LinkParams)}
          onClose={() => setSharing(false)}
        />
      )}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  details: { width: '100%', borderTopWidth: 1, paddingTop: 2 },
  done: { flexGrow: 1 },
});
