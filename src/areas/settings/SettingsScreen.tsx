import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDate } from '@/i18n/dates';
import { formatNumber } from '@/i18n/numbers';
import { settings, useSettings } from '@/storage/settings';
import { Choice } from '@/ui/Choice';
import { useNavigator } from '@/ui/navigation';
import { Row } from '@/ui/Row';
import { Column, Header, Screen } from '@/ui/Screen';
import { Section } from '@/ui/Section';
import { Toggle } from '@/ui/Toggle';

import { About } from './About';
import { LanguagePicker } from './LanguagePicker';
import { PrivacySettings } from './PrivacySettings';
import { VoiceSettings } from './VoiceSettings';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const { pxPerMm, calibratedAt, distanceUnit, speedUnit, projector } = useSettings();
  const calibration =
    pxPerMm && calibratedAt
      ? t('settings.calibrated', { scale: formatNumber(pxPerMm, 2, 1), date: formatDate(calibratedAt) })
      : t('gauge.notCalibrated');

  return (
    <Screen>
      <Header title={t('settings.name')} />
      <Column>
        <Section title={t('settings.languageAndVoice')}>
          <LanguagePicker />
          <VoiceSettings />
        </Section>
        <Section title={t('settings.sizeAndUnits')}>
          <Row label={t('calibration.name')} detail={calibration} onPress={() => navigator.navigate('calibration')} />
          <Toggle
            label={t('settings.projector')}
            detail={t('settings.projectorDetail')}
            value={projector}
            onChange={(on) => void settings.update({ projector: on })}
          />
          <Choice
            label={t('settings.distanceUnit')}
            options={(['cm', 'in'] as const).map((value) => ({ value, label: t(`settings.${value}`) }))}
            value={distanceUnit}
            onChange={(unit) => void settings.update({ distanceUnit: unit })}
          />
          <Choice
            label={t('settings.speedUnit')}
            options={(['degS', 'pxS'] as const).map((value) => ({ value, label: t(`settings.${value}`) }))}
            value={speedUnit}
            onChange={(unit) => void settings.update({ speedUnit: unit })}
          />
        </Section>
        <Section title={t('settings.backup')}>
          <Row label={t('backup.name')} detail={t('backup.summary')} onPress={() => navigator.navigate('backup')} />
          <Row label={t('restore.name')} detail={t('restore.summary')} onPress={() => navigator.navigate('restore')} />
        </Section>
        <Section title={t('lock.section')}>
          <PrivacySettings />
        </Section>
        <Section title={t('settings.about')}>
          <Row label={t('notice.name')} detail={t('home.footer')} onPress={() => navigator.navigate('notice')} />
          <About />
        </Section>
      </Column>
    </Screen>
  );
}
