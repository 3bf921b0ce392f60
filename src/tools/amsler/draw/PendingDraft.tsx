import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FailureNote } from '@/lock/FailureNote';
import { type LockFailure, passLock } from '@/lock/lock';
import type { Eye } from '@/optics/eye';
import { Button } from '@/ui/Button';
import { ConfirmDialog } from '@/ui/ConfirmDialog';
import { Note } from '@/ui/Note';
import { Text } from '@/ui/Text';
import { useAttempt } from '@/ui/useAttempt';

import { type Look, lookOf } from '../preset';
import { saveChart } from '../saved/charts';
import { type Draft, dropDraft, resumeDraft } from './drafts';
import { SaveDialog } from './SaveDialog';
import { describeDraft } from './useDraftNews';

interface Props {
  eye: Eye;
  draft: Draft;
  withheld: boolean;
  /** Brings back the chart that it was made on. */
  onLook: (look: Look) => void;
  onSaved: () => void;
}

/**
 * Asks what becomes of an unsaved drawing before another is begun. Behind the lock, only the owner can see or discard
 * it, but anyone can file it unseen, so a new chart never needs an unlock.
 */
export function PendingDraft({ eye, draft, withheld, onLook, onSaved }: Props): ReactNode {
  const { t } = useTranslation();
  const [failure, setFailure] = useState<LockFailure | null>(null);
  const [dialog, setDialog] = useState<'save' | 'discard' | null>(null);
  const { busy, failed, run } = useAttempt();
  const close = () => setDialog(null);

  const asOwner = (action: () => void) => () =>
    run(async () => {
      const refusal = withheld ? await passLock() : null;
      setFailure(refusal);
      if (!refusal) action();
    });
  function resume() {
    resumeDraft(eye);
    onLook(lookOf(draft));
  }
  async function fileUnseen() {
    await saveChart(eye, draft, { label: null, createdAt: draft.createdAt });
    dropDraft(eye, draft);
    onSaved();
  }

  const shared = { disabled: busy, style: styles.button };
  return (
    <View style={styles.question}>
      <Text aria-live="polite" variant="caption" tone="accent">
        {withheld ? t('amsler.draft.withheld') : describeDraft(draft)}
      </Text>
      <View style={styles.buttons}>
        <Button
          {...shared}
          label={t('amsler.draft.file')}
          onPress={() => (withheld ? run(fileUnseen) : setDialog('save'))}
          style={styles.wide}
        />
        <Button {...shared} label={t('amsler.draft.continue')} onPress={asOwner(resume)} />
        <Button {...shared} label={t('amsler.draft.discard')} onPress={asOwner(() => setDialog('discard'))} />
      </View>
      <FailureNote failure={failure} />
      {failed && <Note caution text={t('details.actionFailed')} />}
      {dialog === 'save' && <SaveDialog eye={eye} chart={draft} onSaved={onSaved} onClose={close} />}
      {dialog === 'discard' && (
        <ConfirmDialog
          title={t(`amsler.eye.${eye}`)}
          text={describeDraft(draft)}
          confirm={t('common.delete')}
          onConfirm={() => dropDraft(eye, draft)}
          onClose={close}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  question: { gap: 6 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  button: { flexGrow: 1 },
  wide: { width: '100%' },
});
