import {
  screen,
  waitFor,
  waitForElementToBeRemoved,
  within,
} from '@testing-library/react-native';
import {
  createTestServices,
  publishModelUpdate,
  seedSeparatedProject,
} from '../../../dev/testing';
import { pauseCalls } from '../../../dev/testing/jobs';
import { openProject, pressButton } from '../../../dev/testing/screenActions';

const OFFLINE_MESSAGE =
  'Connect to download this model once; it then works offline';

async function openGuitarSheet(hostMode = 'online') {
  const services = await createTestServices();
  services.modelHost.mode = hostMode;
  await seedSeparatedProject(services);
  await openProject(services);
  await pressButton('Detail split of Guitar');
  return services;
}

async function openSheetWithModel() {
  const services = await openGuitarSheet();
  await pressButton('Download');
  await screen.findByText('Downloaded');
  return services;
}

test('Split is disabled until the model is downloaded', async () => {
  await openGuitarSheet();

  await screen.findByText('5 MB');

  expect(screen.getByRole('button', { name: 'Split' })).toBeDisabled();
});

test('Download works once a phone that started offline is connected', async () => {
  const { modelHost } = await openGuitarSheet('offline');
  await screen.findByText(OFFLINE_MESSAGE);

  modelHost.mode = 'online';
  await pressButton('Download');

  expect(await screen.findByText('Downloaded')).toBeVisible();
});

test('a failure is shown in the footer, which does not scroll', async () => {
  await openGuitarSheet('offline');

  const footer = within(screen.getByTestId('sheet-footer'));

  expect(await footer.findByText(OFFLINE_MESSAGE)).toBeVisible();
});

test('the footer has no string outside a Text, which the phone cannot render', async () => {
  await openGuitarSheet();

  const { children } = screen.getByTestId('sheet-footer');

  expect(children.filter(child => typeof child === 'string')).toEqual([]);
});

test('Retry replaces a corrupt download', async () => {
  const { modelHost } = await openGuitarSheet('corrupting');
  await pressButton('Download');
  await screen.findByText('Failed');

  modelHost.mode = 'online';
  await pressButton('Retry');

  expect(await screen.findByText('Downloaded')).toBeVisible();
});

test('a stalled download can be cancelled', async () => {
  const { modelHost } = await openGuitarSheet();
  await screen.findByText('5 MB');
  modelHost.mode = 'stalling';
  await pressButton('Download');

  await pressButton('Cancel download');

  expect(await screen.findByText('Not downloaded')).toBeVisible();
});

test('a split that lacks storage says so', async () => {
  const { device } = await openSheetWithModel();
  device.freeBytes = 0;

  await pressButton('Split');

  expect(await screen.findByText('Not enough storage')).toBeVisible();
});

test('closing the sheet dismisses a failed split', async () => {
  const { device } = await openSheetWithModel();
  device.freeBytes = 0;
  await pressButton('Split');
  await screen.findByText('Not enough storage');

  await pressButton('Close');

  expect(
    await screen.findByRole('button', { name: 'Detail split of Guitar' }),
  ).toBeVisible();
});

test('a split that fails after the sheet closed gives its reason on reopening', async () => {
  const services = await openSheetWithModel();
  const { waitForPause, resumeCalls } = pauseCalls(
    services.fileSystem,
    'computeSha256',
  );
  await pressButton('Split');
  await waitForPause();
  await pressButton('Close');
  services.device.freeBytes = 0;
  resumeCalls();

  await pressButton('Detail split of Guitar, Failed');

  expect(await screen.findByText('Not enough storage')).toBeVisible();
});

test('downloading a damaged model again dismisses the failed split', async () => {
  const { fileSystem } = await openSheetWithModel();
  jest.spyOn(fileSystem, 'computeSha256').mockResolvedValueOnce('0');
  await pressButton('Split');
  await screen.findByText('The model is damaged');

  await pressButton('Download');

  await screen.findByText('Downloaded');
  await waitFor(() =>
    expect(screen.queryByText('The model is damaged')).toBeNull(),
  );
});

describe('with a downloaded model that has an update', () => {
  const UPDATE_LABEL = 'Update (5 MB)';
  let services;

  async function reopenSheet() {
    await pressButton('Close');
    await pressButton('Detail split of Guitar');
  }

  async function pressUpdate(hostMode) {
    await screen.findByText(UPDATE_LABEL);
    services.modelHost.mode = hostMode;
    await pressButton(UPDATE_LABEL);
  }

  beforeEach(async () => {
    services = await openSheetWithModel();
    await publishModelUpdate(services.modelHost, 'guitar');
    await reopenSheet();
  });

  test('Update leaves the model downloaded, with nothing to update', async () => {
    await pressUpdate('online');

    await waitForElementToBeRemoved(() =>
      screen.queryByLabelText('Model download'),
    );
    expect(screen.getByText('Downloaded')).toBeVisible();
    expect(screen.queryByText(UPDATE_LABEL)).toBeNull();
  });

  test('Split works while the update downloads', async () => {
    await pressUpdate('stalling');
    await screen.findByText('Updating');

    await pressButton('Split');

    expect(await screen.findByLabelText('Mute Lead Guitar')).toBeVisible();
  });

  test('offline, the sheet reopens without the error of a failed update', async () => {
    await pressUpdate('offline');
    await screen.findByText(/^Connect to update/);
    const getManifest = jest.spyOn(services.modelSource, 'getManifest');

    await reopenSheet();

    await expect(getManifest.mock.results[0].value).rejects.toThrow();
    await screen.findByText('Downloaded');
    expect(screen.queryByText(/^Connect to/)).toBeNull();
  });
});
