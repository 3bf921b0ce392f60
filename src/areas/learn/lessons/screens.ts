import type { Screens } from '@/ui/navigation';

import { PracticeScreen } from '../practice/PracticeScreen';
import { LessonScreen } from './LessonScreen';
import { LessonStage } from './player/LessonStage';
import { StepScreen } from './StepScreen';

export const lessonScreens: Screens = {
  lesson: LessonScreen,
  lessonStep: StepScreen,
  lessonStage: LessonStage,
  practice: PracticeScreen,
};
