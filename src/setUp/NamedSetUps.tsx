import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { shallow } from 'zustand/shallow';

import { shortLabel } from '@/i18n/labels';
import type { Form } from '@/presets/Control';
import { completePreset, partialSchema } from '@/presets/presets';
import type { Preset } from '@/presets/specs';
import { newItemId } from '@/storage/itemKind';
import { type NamedSetUp, setUps } from '@/storage/setUps';
import { Choice } from '@/ui/Choice';
import { ConfirmDialog } from '@/ui/ConfirmDialog';
import { Icon } from '@/ui/Icon';
import { NameDialog } from '@/ui/NameDialog';
import { Row } from '@/ui/Row';

const SHOWN_CHARS = 24;

interface Props<P> {
  tool: string;
  form: Form<P>;
}

type Usable<P> = Omit<NamedSetUp, 'preset'> & { preset: P };

/** A tool's named set-ups, oldest first, and the one that its controls now stand at, if any. */
function useNamed<P extends Preset>({ tool, form }: Props<P>): { all: Usable<P>[]; current?: Usable<P> } {
  const { rules, geometry } = form;
  const items = setUps.use((state) => state.items);
  const all = useMemo(
    () =>
      (items ?? [])
        .filter((item) => item.tool === tool)
        .reverse()
        .flatMap((item) => {
          const { success, output } = v.safeParse(partialSchema(rules), item.preset);
          return success ? { ...item, preset: completePreset(rules, output, geometry) } : [];
        }),
    [items, tool, rules, geometry],
  );
  return { all, current: all.findLast(({ preset }) => shallow(preset, form.preset)) };
}

/** The named set-ups, each one tap away. It shows nothing until there is one. */
export function NamedSetUpChoice<P extends Preset>(props: Props<P>): ReactNode {
  const { t } = useTranslation();
  const { all, current } = useNamed(props);
  if (all.length === 0) return null;
  return (
    <Choice
      label={t('setUp.named.title')}
      options={all.map(({ id, name }) => ({ value: id, label: shortLabel(name, SHOWN_CHARS) }))}
      value={current?.id}
      onChange={(chosen) => props.form.change(all.find(({ id }) => id === chosen)!.preset)}
    />
  );
}

/** Keeps the present settings under a name, or deletes the named set-up that they are. */
export function KeepSetUp<P extends Preset>(props: Props<P>): ReactNode {
  const { t } = useTranslation();
  const { all, current } = useNamed(props);
  const [naming, setNaming] = useState(false);
  const [deleting, setDeleting] = useState<Usable<P> | null>(null);
  const namesake = (name: string) => all.find((kept) => kept.name.toLowerCase() === name.toLowerCase());

  function keep(name: string) {
    const { tool, form } = props;
    const kept = namesake(name);
    if (kept) return setUps.update(kept.id, { name, preset: form.preset });
    return setUps.add({ id: newItemId(), createdAt: new Date().toISOString(), tool, name, preset: form.preset });
  }

  return (
    <>
      <Row
        label={current ? t('setUp.named.delete', { name: current.name }) : t('setUp.named.keep')}
        trailing={<Icon glyph={current ? Trash : BookmarkPlus} tone="muted" size={18} />}
        onPress={() => (current ? setDeleting(current) : setNaming(true))}
      />
      {naming && (
        <NameDialog
          title={t('setUp.named.keep')}
          label={t('setUp.named.name')}
          detail={t('setUp.named.notPrivate')}
          initial=""
          replaces={(name) => namesake(name)?.name}
          onSave={keep}
          onClose={() => setNaming(false)}
        />
      )}
      {deleting && (
        <ConfirmDialog
          title={t('setUp.named.delete', { name: deleting.name })}
          confirm={t('common.delete')}
          onConfirm={() => setUps.remove(deleting.id)}
          onClose={() => setDeleting(null)}
        />
      )}
    </>
  );
}
