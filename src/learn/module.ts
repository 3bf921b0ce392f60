import type { FeatureModule } from '@/feature/featureModule';

import { CasesScreen } from './cases/CasesScreen';
import { ChecklistScreen } from './checklists/ChecklistScreen';
import { ModelScreen } from './demonstrations/ModelScreen';
import { PresentationScreen } from './demonstrations/PresentationScreen';
import { LearnScreen } from './LearnScreen';
import { StepScreen } from './lessons/editor/StepScreen';
import { keptLessons } from './lessons/keptLessons';
import { LessonScreen } from './lessons/LessonScreen';
import { LessonsScreen } from './lessons/LessonsScreen';
import { LessonStage } from './lessons/player/LessonStage';
import { PatientScreen } from './patient/PatientScreen';
import { PatientStage } from './patient/PatientStage';
import { SheetScreen } from './patient/SheetScreen';
import { PracticeScreen } from './practice/PracticeScreen';
import { SignScreen } from './signs/SignScreen';
import { SignsScreen } from './signs/SignsScreen';
import { CardScreen } from './technique/CardScreen';
import { TechniqueScreen } from './technique/TechniqueScreen';

export const learn: FeatureModule = {
  screens: {
    learn: LearnScreen,
    patient: PatientScreen,
    patientSheet: SheetScreen,
    patientStage: PatientStage,
    signs: SignsScreen,
    sign: SignScreen,
    technique: TechniqueScreen,
    guide: CardScreen,
    checklist: ChecklistScreen,
    model: ModelScreen,
    modelStage: PresentationScreen,
    lessons: LessonsScreen,
    lesson: LessonScreen,
    lessonStep: StepScreen,
    lessonStage: LessonStage,
    cases: CasesScreen,
    practice: PracticeScreen,
  },
  load: async () => void (await keptLessons.load()),
};
