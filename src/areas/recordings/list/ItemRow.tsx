import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { LabelledItem } from '@/feature/featureModule';
import { ItemActions } from '@/feature/ItemActions';
import { checkboxProps } from '@/feature/Selection';
import { IconButton } from '@/ui/Button';
import { Row } from '@/ui/Row';
import { COLUMN, RADIUS_PX, themedStyles, TOUCH_PX } from '@/ui/theme';

import { factsOf, type ListSection, titleOf } from '../sections';
import { Thumbnail } from '../Thumbnail';

const THUMBNAIL_PX = 60;

interface Props {
  section: ListSection;
  item: LabelledItem;
  /** Null unless items are being picked. */
  picked: boolean | null;
  /** Its actions are showing. */
  unfolded: boolean;
  /** A room may be watching: it shows no label, picture or actions. */
  discreet: boolean;
  onPress: (id: string) => void;
  onLongPress?: (id: string) => void;
  onUnfold: (id: string | null) => void;
}

export const ItemRow = memo(function ItemRow({
  section,
  item: stored,
  picked,
  unfolded,
  discreet,
  onPress,
  onLongPress,
  onUnfold,
}: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const item = discreet ? { ...stored, label: null } : stored;
  const title = titleOf(section, item);
  const facts = factsOf(section, item);
  const press = () => onPress(item.id);
  const picking = picked !== null;
  return (
    <View style={styles.item}>
      <View>
        <Row
          label={title}
          detail={facts.join('\n')}
          aria-label={[title, ...facts].join(', ')}
          accessibilityHint={undefined}
          onPress={press}
          onLongPress={onLongPress && (() => onLongPress(item.id))}
          leading={
            <View aria-hidden style={styles.thumbnail}>
              {discreet ? (
                <Thumbnail name={null} glyph={EyeOff} sizePx={THUMBNAIL_PX} />
              ) : (
                <section.Thumbnail item={item} sizePx={THUMBNAIL_PX} />
              )}
            </View>
          }
          trailing={<View style={styles.trailing} />}
          {...(picking && checkboxProps(picked, press))}
        />
        {!picking && !discreet && (
          <IconButton
            glyph={unfolded ? ChevronUp : Ellipsis}
            label={t(unfolded ? 'recordings.hideActions' : 'recordings.actions', { name: title })}
            onPress={() => onUnfold(unfolded ? null : item.id)}
            style={styles.more}
          />
        )}
      </View>
      {unfolded && !picking && !discreet && (
        <View style={styles.actions}>
          <ItemActions key={item.id} section={section} item={item} />
        </View>
      )}
    </View>
  );
});

const useStyles = themedStyles((colours) => ({
  item: COLUMN,
  thumbnail: { borderRadius: RADIUS_PX, overflow: 'hidden' },
  trailing: { width: TOUCH_PX - 12 },
  // Beside the row's button, not inside it: a screen reader cannot reach a button within a button.
  more: { position: 'absolute', end: 0, top: 0, bottom: 1 },
  actions: { paddingVertical: 8, borderBottomWidth: 1, borderColor: colours.rule },
}));
