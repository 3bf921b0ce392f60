import { CALIBRATED, launch, press, screen } from '@test/phone';

const open = () => press(/^Condition:/);
const chosen = (name) => expect(screen.getByRole('button', { name: `Condition: ${name}` })).toBeOnTheScreen();

test('a side and a grade carry over from one condition to the next, and the link holds the lesions', async () => {
  await launch({ settings: CALIBRATED, link: 'patient?face=black' });
  await open();
  for (const name of ['Sixth nerve palsy', 'Left', 'Mild']) await press(name, 'radio');
  await press('Nystagmus');
  await press('Downbeat nystagmus', 'radio');
  expect(screen.queryByRole('radio', { name: 'Left' })).toBeNull();
  await press('Internuclear ophthalmoplegia', 'radio');
  await press('Link and QR code');
  expect(screen.getByLabelText('Link').props.value).toMatch(/patient\?lesions=mlf\.L\.0\.35&face=black$/);
  await press('Close');
  await press('Done');
  chosen('Internuclear ophthalmoplegia · Left · Mild');
});

test('single sites add up to a condition that has a name, or to one that has none', async () => {
  await launch({ settings: CALIBRATED, link: 'patient?lesions=mlf.R.1' });
  await open();
  await press('Build your own', 'radio');
  await press('Sixth nerve nucleus · Right', 'checkbox');
  await press('Done');
  chosen('One-and-a-half syndrome · Right · Complete');

  await open();
  await press('Build your own', 'radio');
  await press('Sixth nerve nucleus · Right', 'checkbox');
  await press('Convergence centre · Both sides', 'checkbox');
  await press('Done');
  chosen('Medial longitudinal fasciculus · Right + Convergence centre');

  await open();
  await press('Switch all off');
  await press('Done');
  chosen('Healthy. Choose a condition');
});
