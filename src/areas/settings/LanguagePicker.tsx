import Check from 'lucide-react-native/icons/check';
import Languages from 'lucide-react-native/icons/languages';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { languageProps, pressOnSpace } from '@/device/controls/access';
import { loadLanguage } from '@/i18n/language';
import { type Language, LANGUAGES, settings } from '@/storage/settings';
import { Button } from '@/ui/Button';
import { Dialog } from '@/ui/Dialog';
import { Icon } from '@/ui/Icon';
import { Note } from '@/ui/Note';
import { Row } from '@/ui/Row';

function LanguageDialog({ onClose }: { onClose: () => void }): ReactNode {
  const { t, i18n } = useTranslation();
  const [failed, setFailed] = useState(false);

  async function choose(language: Language) {
    try {
      await loadLanguage(language);
    } catch {
      return setFailed(true);
    }
    void settings.update({ language });
    onClose();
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
            trailing={language === i18n.language && <Icon glyph={Check} />}
            onPress={() => void choose(language)}
            {...pressOnSpace(() => void choose(language))}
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
