import CropGlyph from 'lucide-react-native/icons/crop';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SheetButton } from '@/tools/gaze/SheetButton';
import { Button } from '@/ui/Button';
import { useNavigator } from '@/ui/navigation';
import { Note } from '@/ui/Note';

import { ItemScreen } from '../ItemScreen';
import { videoSection } from '../sections';
import { hasSheet } from '../sheet/proposal';
import { Estimates } from './Estimates';
import { NoteDialog } from './NoteDialog';
import { Player } from './Player';
import { type RecordingProps, withLog } from './withLog';

function Tools({ item, log }: RecordingProps): ReactNode {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const [noting, setNoting] = useState(false);
  const edit = () => navigator.navigate('recordingEdit', { id: item.id });
  return (
    <View style={styles.buttons}>
      <Button glyph={CropGlyph} label={t('edit.name')} onPress={edit} style={styles.button} />
      <Button glyph={StickyNote} label={t('edit.note')} onPress={() => setNoting(true)} style={styles.button} />
      {hasSheet(item, log) && <SheetButton id={item.id} style={styles.button} />}
      {noting && <NoteDialog item={item} onClose={() => setNoting(false)} />}
    </View>
  );
}

function RecordingPlayer({ item, log }: RecordingProps): ReactNode {
  const { durationS, note, estimates } = item;
  return (
    <Player section={videoSection} {...{ item, durationS, log }} edit={item} tools={<Tools {...{ item, log }} />}>
      {note ? <Note text={note} /> : null}
      <Estimates estimates={estimates} />
    </Player>
  );
}

const Viewer = withLog(RecordingPlayer);

export function PlayerScreen(): ReactNode {
  return <ItemScreen section={videoSection} Viewer={Viewer} />;
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  button: { flexGrow: 1, paddingHorizontal: 8, gap: 6 },
});
