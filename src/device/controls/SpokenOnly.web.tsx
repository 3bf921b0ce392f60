import type { SpokenOnly as OnPhone } from './SpokenOnly';

const UNSEEN = { position: 'absolute', width: 1, height: 1, overflow: 'hidden', opacity: 0 } as const;

export const SpokenOnly: typeof OnPhone = ({ text }) => (
  <div aria-live="polite" data-testid="spoken" style={UNSEEN}>
    {text}
  </div>
);
