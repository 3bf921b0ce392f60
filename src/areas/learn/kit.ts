import type { Kit } from '@/stimulus/kit';

import { CardScreen } from './cards/CardScreen';
import { ModelScreen } from './demo/ModelScreen';
import { PresentationScreen } from './demo/PresentationScreen';
import { LearnScreen } from './LearnScreen';
import { lessonScreens } from './lessons/screens';

export const learn: Kit = {
  screens: {
    learn: LearnScreen,
    guide: CardScreen,
    model: ModelScreen,
    modelStage: PresentationScreen,
    ...lessonScreens,
  },
};
