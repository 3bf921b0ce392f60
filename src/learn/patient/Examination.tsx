import { type ComponentType, type ReactNode, type Ref, useImperativeHandle, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { clamp } from '@/optics/geometry';
import { SplitLayout } from '@/ui/SplitLayout';
import { COLUMN } from '@/ui/theme';
import { useLayout } from '@/ui/useLayout';

import type { FaceId } from '../face/faces';
import type { Lesion } from '../physiology/lesions';
import { CoverControls } from './controls/CoverControls';
import { DrumControls } from './controls/DrumControls';
import { HeadControls } from './controls/HeadControls';
import { DropsControls, TorchControls } from './controls/PupilControls';
import { TargetControls } from './controls/TargetControls';
import { createExaminer, type Examiner, type Tool } from './examiner';
import { type Help, PatientView } from './PatientView';
import { ToolBar } from './ToolBar';
import { type Running, useExamination } from './useExamination';
import { useExaminationKeys } from './useExaminationKeys';

const CONTROLS: Record<Tool, ComponentType<{ running: Running }>> = {
  target: TargetControls,
  cover: CoverControls,
  torch: TorchControls,
  drops: DropsControls,
  head: HeadControls,
  drum: DrumControls,
};

interface Props {
  /** Keep the list from one render to the next: a new one is a new patient. */
  lesions: readonly Lesion[];
  face: FaceId;
  /** For a host that watches or continues the examination. Without one it has its own. */
  examiner?: Examiner;
  /** With none, and no title, nothing on the screen or in a control's name tells what is wrong. */
  help?: readonly Help[];
  /** Written under the face. */
  title?: string;
  /** The host's own controls, above the face or beside it. */
  header?: ReactNode;
  /** The host's own way to further stimuli, under the drum. */
  stimuli?: ReactNode;
  /** Without controls, the face still answers to drags and keys. */
  controls?: boolean;
  /** Without words there are no controls either, and only the face is left. */
  words?: boolean;
  /** Enlarges the words under the face for a projector. */
  zoom?: number;
  /** For a host that takes a picture of it. */
  ref?: Ref<Running>;
}

/** A patient and the tools to examine them with, one tool at a time. It fills the view that holds it. */
export function Examination({
  lesions,
  face,
  help = [],
  title,
  header,
  words = true,
  zoom = 1,
  ...rest
}: Props): ReactNode {
  const { heightPx } = useLayout();
  const [ownExaminer] = useState(createExaminer);
  const { examiner = ownExaminer, ref } = rest;
  const controls = words && (rest.controls ?? true);
  const running = useExamination(lesions, examiner);
  useExaminationKeys(running);
  useImperativeHandle(ref, () => running);

  const tool = useStore(examiner.hands, (state) => state.tool);
  const Controls = CONTROLS[tool];
  const picture = (
    <ScrollView contentContainerStyle={styles.grow}>
      <PatientView {...{ running, lesions, face, help, title, words, controls, zoom }} />
    </ScrollView>
  );
  if (!controls) return picture;
  // The same for every tool, so that the face stays still when the tool changes.
  const controlsHeightPx = Math.round(clamp((help.length > 0 ? 0.33 : 0.41) * heightPx, 256, 400));
  return (
    <SplitLayout {...{ picture, header, controlsHeightPx }}>
      <ScrollView key={tool} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.controls}>
        <Controls running={running} />
        {tool === 'drum' && rest.stimuli}
      </ScrollView>
      <ToolBar examiner={examiner} />
    </SplitLayout>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  controls: { ...COLUMN, flexGrow: 1, justifyContent: 'center', paddingTop: 6, paddingBottom: 2 },
});
