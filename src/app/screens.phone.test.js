import '@test/phone';

import { ROUTE_GROUPS } from '@/routes/routes';

import { IMPORT_FEATURES } from './importFeatures';

test.each(Object.keys(IMPORT_FEATURES))('the download of %s holds a screen for each of its routes', async (group) => {
  const screens = (await IMPORT_FEATURES[group]()).flatMap((feature) => Object.keys(feature.screens));
  expect(screens.sort()).toEqual(Object.keys(ROUTE_GROUPS[group]).sort());
});
