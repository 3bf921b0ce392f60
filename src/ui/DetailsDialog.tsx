import Calendar from 'lucide-react-native/icons/calendar';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DateInput } from '@/device/controls/DateInput';
import { formatDate } from '@/i18n/dates';
import { shortLabel } from '@/i18n/labels';

import { Button } from './Button';
import { Dialog } from './Dialog';
import { Note } from './Note';
import { Text } from './Text';
import { FieldError, TextField } from './TextField';
import { useColours, useScheme } from './theme';
import { useAttempt } from './useAttempt';
import { useSecondBack } from './useSecondBack';

export interface Details {
  label: string | null;
  createdAt: string;
}

interface Props {
  title: string;
  initial: Details;
  /** A likely label. It is never filled in unasked, since it may be the last person's. */
  offer?: string | null;
  /** Names the button that leaves without saving. "Cancel" unless given. */
  cancel?: string;
  /**
   * If it rejects, the dialog stays, with what was typed, and says so. Otherwise `onClose` follows. For a stored item,
   * write only what the user `changed`, since another tab may have changed the rest.
   */
  onSave: (details: Details, changed: Partial<Details>) => Promise<unknown>;
  onClose: () => void;
  /** Shown above the fields. */
  children?: ReactNode;
}

const LABEL_MAX_LENGTH = 120;
const OFFER_LENGTH = 40;

/** Keeps the time of day, so that the items of one day stay in order. */
function onDay(isoDate: string, day: Date): string {
  const date = new Date(isoDate);
  date.setFullYear(day.getFullYear(), day.getMonth(), day.getDate());
  return date.toISOString();
}

/** Asks for a stored item's optional label and its date. */
export function DetailsDialog({ title, initial: given, offer, cancel, onSave, onClose, children }: Props): ReactNode {
  const { t, i18n } = useTranslation();
  const colours = useColours();
  const scheme = useScheme();
  const [initial] = useState(given);
  const [typed, setTyped] = useState(initial.label ?? '');
  const [createdAt, setCreatedAt] = useState(initial.createdAt);
  const [dateValid, setDateValid] = useState(true);
  const { busy, failed, run } = useAttempt();

  const label = typed.trim() || null;
  const { back, warned } = useSecondBack(label !== initial.label, onClose);

  function save() {
    if (!dateValid) return;
    run(async () => {
      const changed = {
        ...(label !== initial.label && { label }),
        ...(createdAt !== initial.createdAt && { createdAt }),
      };
      await onSave({ label, createdAt }, changed);
      onClose();
    });
  }
  function changeDay(day: Date | null) {
    setDateValid(day !== null);
    if (day) setCreatedAt(onDay(createdAt, day));
  }

  return (
    <Dialog
      title={title}
      onClose={back}
      actions={
        <>
          <Button label={cancel ?? t('common.cancel')} onPress={onClose} />
          <Button kind="primary" label={t('common.save')} disabled={busy || !dateValid} onPress={save} />
        </>
      }
    >
      {children}
      <TextField
        label={t('details.label')}
        value={typed}
        maxLength={LABEL_MAX_LENGTH}
        selectTextOnFocus
        returnKeyType="done"
        onChangeText={setTyped}
        onSubmitEditing={save}
      />
      {offer ? (
        <Button
          label={t('details.useLabel', { label: shortLabel(offer, OFFER_LENGTH) })}
          disabled={label === offer}
          onPress={() => setTyped(offer)}
        />
      ) : null}
      <View style={{ gap: 6 }}>
        <Text aria-hidden>{t('details.date')}</Text>
        <DateInput
          label={t('details.date')}
          value={new Date(createdAt)}
          language={i18n.language}
          scheme={scheme}
          colours={colours}
          opener={(open) => <Button glyph={Calendar} label={formatDate(createdAt)} onPress={open} />}
          onChange={changeDay}
        />
        <FieldError text={dateValid ? null : t('details.badDate')} />
      </View>
      {failed && <Note caution text={t('storage.writeFailed')} />}
      {warned && !failed && <Note caution text={t('details.unsaved')} />}
    </Dialog>
  );
}
