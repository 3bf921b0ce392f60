import type { ReactNode } from 'react';

import type { DateInputProps } from './DateInput';
import { SANS } from './look';

const localDay = (date: Date) =>
  new Date(date.getTime() - date.getTimezoneOffset() * 60_000).toISOString().slice(0, 10);

export function DateInput({ label, value, scheme, colours, onChange }: DateInputProps): ReactNode {
  return (
    <input
      type="date"
      aria-label={label}
      required
      min="1900-01-01"
      max="2999-12-31"
      defaultValue={localDay(value)}
      onChange={({ target }) => onChange(target.validity.valid ? new Date(`${target.value}T12:00`) : null)}
      style={{
        boxSizing: 'border-box',
        minHeight: 44,
        padding: '6px 10px',
        font: `1rem ${SANS}`,
        colorScheme: scheme,
        color: colours.ink,
        background: colours.card,
        border: `1px solid ${colours.edge}`,
        borderRadius: 6,
      }}
    />
  );
}
