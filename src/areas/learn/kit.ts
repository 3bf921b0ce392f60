import type { Kit } from '@/stimulus/kit';

import { CardScreen } from './cards/CardScreen';
import { ModelScreen } from './demo/ModelScreen';
import { PresentationScreen } from './demo/PresentationScreen';
import { LearnScreen } from './LearnScreen';
import { LessonScreen } from './lessons/LessonScreen';
import { LessonStage } from './lessons/player/LessonStage';
import { StepScreen } from './lessons/StepScreen';
import { PracticeScreen } from './practice/PracticeScreen';

export const learn: Kit = {
  screens: {
    learn: LearnScreen,
    guide: CardScreen,
    model: ModelScreen,
    modelStage: PresentationScreen,
    lesson: LessonScreen,
    lessonStep: StepScreen,
    lessonStage: LessonStage,
    practice: PracticeScreen,
  },
};
