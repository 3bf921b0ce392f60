import Presentation from 'lucide-react-native/icons/presentation';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { LabelledItem } from '@/feature/featureModule';
import { ItemActions } from '@/feature/ItemActions';
import { type Edit, type RecordingLog, UNEDITED } from '@/storage/recordings';
import { Button } from '@/ui/Button';
import { Choice } from '@/ui/Choice';
import { useNavigator } from '@/ui/navigation';
import { Note } from '@/ui/Note';
import { Column, Header } from '@/ui/Screen';
import { SplitLayout } from '@/ui/SplitLayout';
import { Text } from '@/ui/Text';

import { ItemFacts } from '../ItemFacts';
import { headingOf, type ListSection } from '../sections';
import { Panel } from './Panel';
import { Pictures } from './Pictures';
import { PlaybackButtons } from './PlaybackButtons';
import { RunSettings } from './RunSettings';
import { Scrubber } from './Scrubber';
import { useViewing } from './useViewing';

interface Props<T extends LabelledItem> {
  section: ListSection<T>;
  item: T & { fileUri: string };
  /** As far as it is known before the video has loaded. */
  durationS: number;
  log: RecordingLog | null;
  edit?: Edit;
  /** Buttons that need a video that plays. */
  tools?: ReactNode;
  /** Further details. */
  children?: ReactNode;
}

/** A video, and beside it what the person was shown at each moment. It measures nothing. */
export function Player<T extends LabelledItem>(props: Props<T>): ReactNode {
  const { section, item, durationS, log, edit = UNEDITED, tools, children } = props;
  const { t } = useTranslation();
  const navigator = useNavigator();
  const viewing = useViewing(item.fileUri, log, { durationS, trim: edit.trim, muted: edit.muted, handsOn: item.id });
  const { failure, playback, run } = viewing;

  const title = headingOf(section, item);
  const parts = section.partsOf?.(item) ?? [];
  const facts = (
    <>
      {parts.length > 1 && (
        <Choice
          hideLabel
          label={t('examination.name')}
          options={parts.map(({ id }, index) => ({
            value: id,
            label: t('examination.part', { number: index + 1, total: parts.length }),
          }))}
          value={item.id}
          onChange={(id) => navigator.replaceParams({ id })}
        />
      )}
      <ItemFacts section={section} item={item} />
    </>
  );
  const actions = <ItemActions opened section={section} item={item} />;
  if (failure) {
    return (
      <>
        <Header title={title} />
        <Column>
          <View style={styles.failed}>
            <Note caution text={t(failure)} />
            {facts}
            {children}
            {actions}
          </View>
        </Column>
      </>
    );
  }

  return (
    <>
      <Header title={title}>
        <Button
          kind="quiet"
          glyph={Presentation}
          label={t('lock.present')}
          onPress={() => navigator.navigate('recordingStage', { section: section.id, id: item.id })}
          style={styles.present}
        />
      </Header>
      <SplitLayout picture={<Pictures zoomable viewing={viewing} crop={edit.crop} />}>
        <Panel
          transport={
            <>
              <Scrubber viewing={viewing} />
              <PlaybackButtons playback={playback} />
            </>
          }
        >
          {facts}
          {tools}
          {actions}
          {children}
          {run && <RunSettings {...run} />}
          {log && (
            <Text variant="caption" tone="muted">
              {t('player.approximate')}
            </Text>
          )}
        </Panel>
      </SplitLayout>
    </>
  );
}

const styles = StyleSheet.create({ failed: { gap: 8 }, present: { flexShrink: 1, marginEnd: 4 } });
