import Check from 'lucide-react-native/icons/check';
import Languages from 'lucide-react-native/icons/languages';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { languageProps, pressOnSpace } from '@/device/controls/access';
import { withDeadline } from '@/device/deadline';
import { loadLanguage } from '@/i18n/language';
import { type Language, LANGUAGES, settings } from '@/storage/settings';
import { Button } from '@/ui/Button';
import { Dialog } from '@/ui/Dialog';
import { Icon } from '@/ui/Icon';
import { Note } from '@/ui/Note';
import { Row } from '@/ui/Row';

const DOWNLOAD_MS = 10_000;

function LanguageDialog({ onClose }: { onClose: () => void }): ReactNode {
  const { t, i18n } = useTranslation();
  const [failed, setFailed] = useState(false);
  const [arriving, setArriving] = useState<Language | null>(null);
  // Only the last choice counts, and none once the dialog has closed.
  const close = useEffectEvent(onClose);
  useEffect(() => {
    if (!arriving) return;
    let wanted = true;
    withDeadline(DOWNLOAD_MS, loadLanguage(arriving)).then(
      () => {
        if (!wanted) return;
        void settings.update({ language: arriving });
        close();
      },
      () => {
        if (!wanted) return;
        setFailed(true);
        setArriving(null);
      },
    );
    return () => void (wanted = false);
  }, [arriving]);

  function choose(language: Language) {
    setFailed(false);
    setArriving(language);
  }

  return (
    <Dialog
      title={t('language.label')}
      onClose={onClose}
      actions={<Button label={t('common.cancel')} onPress={onClose} />}
    >
      {failed && <Note caution text={t('language.failed')} />}
      <View role="radiogroup" aria-label={t('language.label')}>
        {LANGUAGES.map((language) => (
          <Row
            key={language}
            role="radio"
            aria-checked={language === i18n.language}
            label={t(`language.names.${language}`)}
            trailing={
              language === arriving ? (
                <ActivityIndicator aria-label={t('common.loading')} />
              ) : (
                language === i18n.language && <Icon glyph={Check} />
              )
            }
            onPress={() => choose(language)}
            {...pressOnSpace(() => choose(language))}
            {...languageProps(language, i18n.dir())}
          />
        ))}
      </View>
    </Dialog>
  );
}

/** Its icon lets someone find it who cannot read the present language. Each language is listed in its own name. */
export function LanguagePicker(): ReactNode {
  const { t, i18n } = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Row
        leading={<Icon glyph={Languages} />}
        label={t('language.label')}
        detail={t(`language.names.${i18n.language as Language}`)}
        onPress={() => setOpen(true)}
      />
      {open && <LanguageDialog onClose={() => setOpen(false)} />}
    </>
  );
}
