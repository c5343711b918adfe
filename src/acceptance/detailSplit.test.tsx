import { screen } from '@testing-library/react-native';
import {
  createTestContext,
  createTestServices,
  seedSeparatedProject,
} from '../../dev/testing';
import {
  openProject,
  pressButton,
  pressControl,
} from '../../dev/testing/screenActions';

async function openGuitarSheet() {
  const context = await createTestContext(
    await createTestServices({ hasRealModels: true }),
  );
  await seedSeparatedProject(context.services);
  await openProject(context.services);
  await pressButton('Detail split of Guitar');
  await screen.findByText(/ MB$/);
  return context;
}

function getGuitarTrackNames() {
  return screen
    .getAllByLabelText(/^Mute .*Guitar/)
    .map(button => button.props.accessibilityLabel.replace('Mute ', ''));
}

test('detail split: the guitar becomes three tracks until detail is switched off', async () => {
  await openGuitarSheet();

  await pressButton('Download');
  await pressButton('Split');
  await screen.findByLabelText('Mute Lead Guitar');
  expect(getGuitarTrackNames()).toEqual([
    'Lead Guitar',
    'Acoustic Guitar',
    'Remaining Other (Guitar)',
  ]);

  await pressControl('switch', 'Guitar detail');
  expect(getGuitarTrackNames()).toEqual(['Guitar']);
});

test('offline model download: the offline message appears and the model stays absent', async () => {
  const { services, repository } = await openGuitarSheet();
  services.modelHost.mode = 'offline';

  await pressButton('Download');

  expect(
    await screen.findByText(
      'Connect to download this model once; it then works offline',
    ),
  ).toBeVisible();
  expect(await repository.listDetailModels()).toContainEqual(
    expect.objectContaining({ targets: ['guitar'], status: 'absent' }),
  );
});
