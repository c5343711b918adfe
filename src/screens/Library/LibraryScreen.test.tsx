import {
  render,
  screen,
  userEvent,
  waitFor,
  within,
} from '@testing-library/react-native';
import { addDays } from 'date-fns/addDays';
import { Profiler } from 'react';
import { FlatList } from 'react-native';
import {
  createTestServices,
  seedImportedProject,
  seedSeparatedProject,
} from '../../../dev/testing';
import { changeAppState, renderApp } from '../../../dev/testing/renderApp';
import {
  performAccessibilityAction,
  pressButton,
  pressControl,
} from '../../../dev/testing/screenActions';
import { App } from '../../App';

async function renderLibrary() {
  const services = await createTestServices();
  await seedSeparatedProject(services, {
    title: 'Blue Hour',
    createdAt: 1,
    originalKey: 'E minor',
  });
  await seedImportedProject(services, { title: 'Harbor Lights', createdAt: 2 });
  return { services, ...(await renderApp(services)) };
}

function getTitles() {
  return screen
    .queryAllByText(/^(Blue Hour|Harbor Lights)$/)
    .map(element => element.props.children);
}

function requestDeletion() {
  return performAccessibilityAction(/^Blue Hour,/, 'delete');
}

function pressDialogButton(name) {
  const dialog = within(screen.getByLabelText('Delete “Blue Hour”?'));
  return userEvent.press(dialog.getByRole('button', { name }));
}

afterEach(() => jest.spyOn(Date, 'now').mockRestore());

test('projects are listed newest first', async () => {
  await renderLibrary();

  expect(getTitles()).toEqual(['Harbor Lights', 'Blue Hour']);
});

test('a row gives title, duration, state, key and last-opened time', async () => {
  await renderLibrary();

  expect(
    screen.getByRole('button', {
      name: 'Blue Hour, 0:03, Separated, E minor · Just now',
    }),
  ).toBeVisible();
});

test('the last-opened times are updated on return to the foreground', async () => {
  await renderLibrary();
  jest.spyOn(Date, 'now').mockReturnValue(addDays(new Date(), 1).getTime());

  await changeAppState('active');

  expect(screen.getAllByText(/Yesterday$/)).toHaveLength(2);
});

test('sorting by title reorders the list', async () => {
  await renderLibrary();

  await pressButton('Sort: Newest');
  await pressControl('radio', 'Title');

  await waitFor(() =>
    expect(getTitles()).toEqual(['Blue Hour', 'Harbor Lights']),
  );
});

test('search keeps only matching titles', async () => {
  const { user } = await renderLibrary();

  await user.type(screen.getByLabelText('Search by title'), 'blue');

  expect(getTitles()).toEqual(['Blue Hour']);
});

test('a search scrolls to its best match', async () => {
  const { user } = await renderLibrary();
  const scrollToOffset = jest.spyOn(FlatList.prototype, 'scrollToOffset');

  await user.paste(screen.getByLabelText('Search by title'), 'blue');

  expect(scrollToOffset).toHaveBeenCalledWith({ offset: 0, animated: false });
});

test('a search without results offers to show all songs', async () => {
  const { user } = await renderLibrary();
  await user.type(screen.getByLabelText('Search by title'), 'zzz');

  await pressButton('Show all songs');

  expect(getTitles()).toHaveLength(2);
});

test('no render reports a cleared query as having no results', async () => {
  const services = await createTestServices();
  await seedImportedProject(services, { title: 'Blue Hour' });
  const onRender = jest.fn();
  render(
    <Profiler id="app" onRender={onRender}>
      <App services={services} />
    </Profiler>,
  );
  await userEvent.paste(await screen.findByLabelText('Search by title'), 'zzz');
  await screen.findByText(/like “zzz”/);
  onRender.mockImplementation(() => screen.queryByText(/like “”/) !== null);

  await pressButton('Show all songs');

  expect(onRender).toHaveReturnedWith(false);
  expect(onRender).not.toHaveReturnedWith(true);
});

test('the delete accessibility action deletes after confirmation', async () => {
  await renderLibrary();
  await requestDeletion();

  await pressDialogButton('Delete');

  await waitFor(() => expect(getTitles()).toEqual(['Harbor Lights']));
});

test('cancelling the dialog keeps the project', async () => {
  await renderLibrary();
  await requestDeletion();

  await pressDialogButton('Cancel');

  expect(getTitles()).toHaveLength(2);
});

test('a failed deletion is reported in the dialog', async () => {
  const { services } = await renderLibrary();
  jest
    .spyOn(services.database, 'executeTransaction')
    .mockRejectedValue(new Error('SQLITE_IOERR'));
  await requestDeletion();

  await pressDialogButton('Delete');

  expect(
    await screen.findByText('That didn’t work. Try again.'),
  ).toBeOnTheScreen();
});

test('a row shows an edit on return from the Player', async () => {
  const { user } = await renderLibrary();
  await pressButton(/^Harbor Lights,/);
  await pressButton('Project menu');
  await pressButton('Rename');
  await user.paste(screen.getByLabelText('Title'), 'Encore');
  await pressButton('Done');

  await pressButton('Back');

  expect(await screen.findByRole('button', { name: /^Encore,/ })).toBeVisible();
});
