import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ARROWS } from '@/stimulus/arrows';
import { IconButton } from '@/ui/Button';
import { Direction } from '@/ui/Direction';

import type { Run } from './useRun';

const STEPS = { previous: ChevronLeft, next: ChevronRight };

/** Buttons for what swipes and arrow keys do. */
export function Steering({ run }: { run: Run }): ReactNode {
  const { t } = useTranslation();
  const { steering } = run.scene;
  if (!steering || run.phase !== 'showing') return null;
  const turns = steering === 'turn';
  return (
    <Direction ltr={turns} style={styles.row}>
      {Object.entries(turns ? ARROWS : STEPS).map(([name, glyph]) => {
        const input = name as keyof typeof ARROWS | keyof typeof STEPS;
        return (
          <IconButton
            key={input}
            kind="outlined"
            repeats
            glyph={glyph}
            mirrors={!turns}
            label={t(`stage.input.${input}`)}
            onPress={() => run.steer(input)}
            style={styles.button}
          />
        );
      })}
    </Direction>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 }, button: { flexGrow: 1 } });
