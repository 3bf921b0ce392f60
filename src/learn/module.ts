import type { FeatureModule } from '@/feature/featureModule';

import { ModelScreen } from './demonstrations/ModelScreen';
import { PresentationScreen } from './demonstrations/PresentationScreen';
import { LearnScreen } from './LearnScreen';
import { keptLessons } from './lessons/keptLessons';
import { LessonScreen } from './lessons/LessonScreen';
import { LessonStage } from './lessons/player/LessonStage';
import { StepScreen } from './lessons/StepScreen';
import { PatientScreen } from './patient/PatientScreen';
import { PatientStage } from './patient/PatientStage';
import { SheetScreen } from './patient/SheetScreen';
import { PracticeScreen } from './practice/PracticeScreen';
import { CardScreen } from './technique/CardScreen';

export const learn: FeatureModule = {
  screens: {
    learn: LearnScreen,
    patient: PatientScreen,
    patientSheet: SheetScreen,
    patientStage: PatientStage,
    guide: CardScreen,
    model: ModelScreen,
    modelStage: PresentationScreen,
    lesson: LessonScreen,
    lessonStep: StepScreen,
    lessonStage: LessonStage,
    practice: PracticeScreen,
  },
  load: async () => void (await keptLessons.load()),
};
