import ListFilter from 'lucide-react-native/icons/list-filter';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ToolId } from '@/tools/entries';
import { IconButton } from '@/ui/Button';
import { Choice } from '@/ui/Choice';
import { Input } from '@/ui/TextField';

export interface Filter {
  query: string;
  tool: ToolId | null;
}

interface Props {
  filter: Filter;
  /** The tools that the items were made with. */
  tools: ToolId[];
  onChange: (filter: Filter) => void;
  /** Further buttons for its row. */
  children?: ReactNode;
}

export function Filters({ filter, tools, onChange, children }: Props): ReactNode {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  function toggle() {
    setOpen(!open);
    onChange({ ...filter, tool: null });
  }
  return (
    <View>
      <View style={styles.row}>
        <Input
          label={t('recordings.search')}
          placeholder={t('recordings.search')}
          autoCapitalize="none"
          returnKeyType="search"
          clearButtonMode="while-editing"
          value={filter.query}
          onChangeText={(query) => onChange({ ...filter, query })}
          style={styles.search}
        />
        {(open || tools.length > 1) && (
          <IconButton
            kind="outlined"
            glyph={open ? X : ListFilter}
            label={t(open ? 'recordings.clearFilter' : 'recordings.filter')}
            onPress={toggle}
          />
        )}
        {children}
      </View>
      {open && (
        <Choice
          hideLabel
          label={t('recordings.filter')}
          options={[
            { value: null, label: t('recordings.allTools') },
            ...tools.map((id) => ({ value: id, label: t(`${id}.name`) })),
          ]}
          value={filter.tool}
          onChange={(tool) => onChange({ ...filter, tool })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 8, paddingVertical: 4 },
  search: { flex: 1, minWidth: 0 },
});
