import { act } from '@testing-library/react-native';

import { legacy } from '@/storage/legacy';

import { ACCEPTED, launch, screen } from '../../../test/support/phone';

test('an old item that is opened by its address is not said to be gone while only the newest are read', async () => {
  legacy.use.setState({ items: [], partial: true });
  await launch({ settings: ACCEPTED, link: 'legacy?id=old' });
  expect(screen.getByText('Legacy records')).toBeOnTheScreen();
  expect(screen.queryAllByText(/no longer stored/)).toEqual([]);

  await act(async () => legacy.use.setState({ partial: false }));
  expect(screen.getByText(/no longer stored/)).toBeOnTheScreen();
});
