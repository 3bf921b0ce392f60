import i18next from 'i18next';

import { authenticator, type Verdict } from '@/device/authenticator';

let prompt: Promise<Verdict> | null = null;

/** Asks the device who is there. Never rejects. Callers share one prompt, since Android cancels a first for a second. */
export function verify(key: string | null): Promise<Verdict> {
  const { t } = i18next;
  prompt ??= authenticator
    .verify(key, { prompt: t('lock.prompt'), cancel: t('common.cancel'), appName: t('app.name') })
    .catch((): Verdict => ({ refusal: 'failed' }))
    .finally(() => (prompt = null));
  return prompt;
}
