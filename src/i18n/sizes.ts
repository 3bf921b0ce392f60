import { t } from 'i18next';

import { formatNumber } from './numbers';

/** A file's size, in the decimal units that phones use. */
export function formatBytes(bytes: number): string {
  if (bytes >= 1e9) return t('size.gb', { value: formatNumber(bytes / 1e9, 1) });
  if (bytes > 999_000) return t('size.mb', { value: formatNumber(bytes / 1e6, 1) });
  return t('size.kb', { value: formatNumber(Math.ceil(bytes / 1e3)) });
}
