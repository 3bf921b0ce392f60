import type { Kit } from '@/stimulus/kit';

import { gaugeLook, GaugeScreen } from './GaugeScreen';

export const gauge: Kit = { screens: { gauge: GaugeScreen }, load: gaugeLook.load };
