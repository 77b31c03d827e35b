import { act, screen } from '@testing-library/react-native';

import { pressControl, TestApp } from '@test/render-app';

import { confirmAction, showDialog } from '../feedback/Dialog';

const DIALOG = { title: '暂时定不到位', actions: [] };

let app: TestApp;

beforeEach(async () => {
  app = new TestApp();
  await app.launch();
});

it('hides the screen from TalkBack while a dialog is open', () => {
  act(() => showDialog(DIALOG));

  expect(screen.queryByRole('tab', { name: '首页' })).toBeNull();
});

it('shows the screen to TalkBack again after the dialog closes', async () => {
  act(() => showDialog(DIALOG));

  await pressControl('取消');

  expect(screen.getByRole('tab', { name: '首页' })).toBeOnTheScreen();
});

it('closes a dialog with the back button', () => {
  act(() => showDialog(DIALOG));

  act(() => app.integrations.system.interceptBackPress.mock.lastCall?.[0]());

  expect(screen.queryByText(DIALOG.title)).toBeNull();
});

it('declines a confirmation that another dialog replaces', async () => {
  const onResolved = jest.fn();
  act(() => void confirmAction({ title: '提交修改？', confirmLabel: '提交' }).then(onResolved));

  await act(async () => showDialog(DIALOG));

  expect(onResolved).toHaveBeenCalledWith(false);
});
