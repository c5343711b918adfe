import {
  screen,
  userEvent,
  waitFor,
  within,
} from '@testing-library/react-native';
import {
  createSineWav,
  createTestContext,
  createTestServices,
  seedSeparatedProject,
} from '../../dev/testing';
import { renderApp } from '../../dev/testing/renderApp';
import {
  performAccessibilityAction,
  pressButton,
} from '../../dev/testing/screenActions';

const SEPARATION_TIMEOUT_MS = 600_000;

async function readStorageUsed() {
  await pressButton('Settings');
  await screen.findByText(/ free$/);
  const { children: storageUsed } = screen.getByTestId('storage-used').props;
  await pressButton('Back');
  return storageUsed;
}

test('empty library: a fresh install offers Import and Record', async () => {
  await renderApp(await createTestServices());

  expect(
    screen.getByText('No projects yet — import or record a song'),
  ).toBeVisible();
  expect(screen.getByRole('button', { name: 'Import' })).toBeVisible();
  expect(screen.getByRole('button', { name: 'Record' })).toBeVisible();
});

test(
  'import and separate: a 3-minute file becomes six tracks',
  async () => {
    const { services, repository } = await createTestContext(
      await createTestServices({ hasRealModels: true }),
    );
    services.mediaPicker.queueFile(
      'Song.wav',
      createSineWav({ durationMs: 180_000 }),
    );
    await renderApp(services);
    await pressButton('Import');
    await pressButton('Files');

    await pressButton('Separate');

    const waitOptions = { timeout: SEPARATION_TIMEOUT_MS };
    await screen.findByText(/^[1-9]\d%$/, {}, waitOptions);
    expect(
      await screen.findAllByLabelText(/^Mute /, {}, waitOptions),
    ).toHaveLength(6);
    expect(await repository.listProjects()).toMatchObject([
      { state: 'separated', progress: 1 },
    ]);
  },
  SEPARATION_TIMEOUT_MS,
);

test('delete project: the row disappears and its storage is freed', async () => {
  const services = await createTestServices();
  await seedSeparatedProject(services);
  await renderApp(services);
  expect(await readStorageUsed()).toBe('4.23 MB');

  // Jest has no layout for the swipe to measure. The browser flows perform it.
  await performAccessibilityAction(/^Test Song,/, 'delete');
  const dialog = within(screen.getByLabelText('Delete “Test Song”?'));
  await userEvent.press(dialog.getByRole('button', { name: 'Delete' }));

  await waitFor(() => expect(screen.queryByText('Test Song')).toBeNull());
  expect(await readStorageUsed()).toBe('0 B');
});
