import { screen, waitFor } from '@testing-library/react-native';
import { createTestServices, seedSeparatedProject } from '../../../dev/testing';
import { renderApp } from '../../../dev/testing/renderApp';
import { pressButton, pressControl } from '../../../dev/testing/screenActions';
import { loadStores } from '../../state/stores';
import { LIGHT_THEME } from '../../theme/themes';

let services;

beforeEach(async () => {
  services = await createTestServices();
});

async function openSettings() {
  const app = await renderApp(services);
  await pressButton('Settings');
  return app;
}

test('the theme is kept after a restart', async () => {
  const { unmount } = await openSettings();
  await pressControl('radio', 'Light');
  unmount();

  await renderApp(await services.restartApp());

  expect(screen.getByText('Partwise')).toHaveStyle({
    color: LIGHT_THEME.colors.textPrimary,
  });
});

test('a setting that failed to save is stored by Retry', async () => {
  jest
    .spyOn(services.settingsStorage, 'setItem')
    .mockRejectedValueOnce(new Error('SQLITE_FULL'));
  await openSettings();
  await pressControl('radio', 'Light');
  await screen.findByText('Your latest changes aren’t saved');

  await pressButton('Retry');

  expect(await services.settingsStorage.getItem('settings')).toContain(
    '"theme":"light"',
  );
  expect(screen.queryByText('Your latest changes aren’t saved')).toBeNull();
});

test('the default export format is preselected in the Export sheet', async () => {
  await seedSeparatedProject(services);
  await openSettings();

  await pressControl('radio', 'WAV');
  await pressButton('Back');
  await pressButton(/^Test Song,/);
  await pressButton('Export');

  expect(screen.getByRole('radio', { name: 'WAV' })).toBeChecked();
});

test('deleting a model frees its storage', async () => {
  const { models } = await loadStores(services);
  await models.getState().downloadModel('guitar');
  await openSettings();
  await waitFor(() =>
    expect(screen.getByTestId('storage-used')).toHaveTextContent('5 MB'),
  );

  await pressButton('Delete Guitar detail');
  await pressButton('Delete');

  await waitFor(() =>
    expect(screen.getByTestId('storage-used')).toHaveTextContent('0 B'),
  );
});

test('a history entry opens its project', async () => {
  await seedSeparatedProject(services);
  await openSettings();
  await pressButton('History');
  await screen.findByText(/^Separated · /);

  await pressButton('Test Song');

  expect(await screen.findByRole('button', { name: 'Play' })).toBeVisible();
});

describe('after Clear history', () => {
  beforeEach(async () => {
    await seedSeparatedProject(services);
    await openSettings();
    await pressButton('Clear history');
    await pressButton('Clear');
    await screen.findByText('History cleared');
  });

  test('the history is empty', async () => {
    await pressButton('History');

    expect(await screen.findByText('No history yet')).toBeVisible();
  });

  test('the projects remain', async () => {
    await pressButton('Back');

    expect(await screen.findByText('Test Song')).toBeVisible();
  });
});
