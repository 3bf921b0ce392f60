import { t } from 'i18next';

import { formatNumber } from '@/i18n/numbers';
import type { Eye } from '@/optics/eye';

import type { Finding } from '../physiology/history';

export function nameOfEye(eye: Eye | 'both'): string {
  return t(({ R: 'model.eye.right', L: 'model.eye.left', both: 'finding.bothEyes' } as const)[eye]);
}

/** A line for each eye that has findings, in the order in which they come. */
export function describeFindings(findings: readonly Finding[]): string {
  const wordsFor = (eye: Finding['eye']) =>
    findings
      .filter((finding) => finding.eye === eye)
      .map(({ sign, size = 0 }) => t(`finding.${sign}`, { size: formatNumber(size, 1) }));
  return [...new Set(findings.map(({ eye }) => eye))]
    .map((eye) => t('finding.of', { eye: nameOfEye(eye), findings: wordsFor(eye).join(' · ') }))
    .join('\n');
}
