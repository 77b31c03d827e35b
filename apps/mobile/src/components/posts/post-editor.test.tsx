import type { Schemas } from '@jianlin/api-schema';
import { fireEvent, screen } from '@testing-library/react-native';

import { ApiError } from '@/services/api-error';
import { buildPostState } from '@test/posts';
import { advanceTime, pressControl, TestApp } from '@test/render-app';
import { SampleEditor } from '@test/SampleEditor';

const TIMEOUT_ERROR = new ApiError(0, { code: 'timeout', message: 'no response' });

let app: TestApp;
let submit: jest.Mock;
let post: Schemas['PostState'] | undefined;

beforeEach(() => {
  submit = jest.fn().mockResolvedValue(undefined);
  post = undefined;
  app = new TestApp({ editor: () => <SampleEditor post={post} submit={submit} /> });
  app.signIn();
});

async function writeTitle(title = '折叠自行车'): Promise<void> {
  await app.launch('/editor');
  fireEvent.changeText(screen.getByLabelText('标题'), title);
  await advanceTime(0);
}

it('submits trimmed values', async () => {
  await writeTitle(' 折叠自行车\n');

  await pressControl('提交审核');

  expect(submit).toHaveBeenCalledWith(expect.any(String), { title: '折叠自行车', images: [] });
});

it('closes after a submission', async () => {
  await writeTitle();

  await pressControl('提交审核');

  expect(screen.queryByLabelText('标题')).toBeNull();
});

it('counts an emoji as one character', async () => {
  await writeTitle('好吃👍');

  await pressControl('提交审核');

  expect(screen.getByText('标题至少 4 个字')).toBeOnTheScreen();
});

it('submits once on a double tap', async () => {
  await writeTitle();
  const button = screen.getByRole('button', { name: '提交审核' });

  fireEvent.press(button);
  fireEvent.press(button);
  await advanceTime(0);

  expect(submit).toHaveBeenCalledTimes(1);
});

it('retries a failed submission after a restart with the same id and text', async () => {
  submit.mockRejectedValueOnce(TIMEOUT_ERROR);
  await writeTitle();
  await pressControl('提交审核');

  await app.restart('/editor');
  await pressControl('提交审核');

  expect(submit).toHaveBeenCalledTimes(2);
  expect(submit.mock.calls[1]).toEqual(submit.mock.calls[0]);
});

it('starts empty after a successful submission', async () => {
  await writeTitle();
  await pressControl('提交审核');

  await app.restart('/editor');

  expect(screen.getByLabelText('标题')).toHaveDisplayValue('');
});

it('discards a restored draft after confirmation', async () => {
  await writeTitle();
  await app.restart('/editor');

  await pressControl('放弃草稿');
  await pressControl('放弃');

  expect(screen.getByLabelText('标题')).toHaveDisplayValue('');
  expect(screen.queryByText('草稿已存')).toBeNull();
});

it('shows a server violation under its field', async () => {
  const details = [{ field: 'title', rule: 'maxLength' }];
  submit.mockRejectedValue(
    new ApiError(400, { code: 'validation_failed', message: 'title is too long', details }),
  );
  await writeTitle();

  await pressControl('提交审核');

  expect(screen.getByText('内容太长，请删减一些')).toBeOnTheScreen();
});

it('disables posting offline', async () => {
  app.api.isReachable = false;

  await writeTitle();

  expect(screen.getByRole('button', { name: '联网后可提交审核' })).toBeDisabled();
});

it('saves the draft offline', async () => {
  app.api.isReachable = false;

  await writeTitle();

  expect(screen.getByText('草稿已存')).toBeOnTheScreen();
});

it('asks before an edit withdraws a published post', async () => {
  post = buildPostState({ id: 'post-7', status: 'published' });
  await writeTitle();

  await pressControl('提交审核');
  expect(submit).not.toHaveBeenCalled();

  await pressControl('提交修改');
  expect(submit).toHaveBeenCalledWith('post-7', expect.anything());
});

it('shows the reason above a rejected post', async () => {
  post = buildPostState({ status: 'rejected', rejectionReason: '图片不清晰' });

  await app.launch('/editor');

  expect(screen.getByText('原因：图片不清晰')).toBeOnTheScreen();
});
