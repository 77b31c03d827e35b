import { randomUUID } from 'node:crypto';

import { fireEvent, screen } from '@testing-library/react-native';

import { buildErrorResponse } from '@test/fake-api';
import { pressControl, TestApp } from '@test/render-app';

const POST_ID = randomUUID();
const REPORT_URL = `/report?targetType=post&targetId=${POST_ID}&title=bike`;

let app: TestApp;

beforeEach(async () => {
  app = new TestApp();
  app.api.on('POST /reports', undefined);
  await app.launch(REPORT_URL);
});

async function submitReport(note = ''): Promise<void> {
  await pressControl('涉嫌诈骗', 'radio');
  fireEvent.changeText(screen.getByLabelText('补充说明'), note);
  await pressControl('提交举报');
}

it("sends a visitor's report with the installation id", async () => {
  await submitReport(' 要求先转账 ');

  expect(app.api.listCalls('POST /reports')[0]?.body).toEqual({
    installationId: app.integrations.storage.getItem('installation-id'),
    targetType: 'post',
    targetId: POST_ID,
    reason: 'fraud',
    note: '要求先转账',
  });
});

it('confirms a sent report', async () => {
  await submitReport();

  expect(await screen.findByText('举报已提交')).toBeOnTheScreen();
});

it('requires a reason', async () => {
  await pressControl('提交举报');

  expect(screen.getByText('请选择举报原因')).toBeOnTheScreen();
});

it('refuses a note of 301 characters', async () => {
  await submitReport('骗'.repeat(301));

  expect(screen.getByText('补充说明最多 300 个字')).toBeOnTheScreen();
});

it('says so when this installation has already reported the target', async () => {
  app.api.on('POST /reports', buildErrorResponse(409, 'already_reported'));

  await submitReport();

  expect(await screen.findByText('你已经举报过了')).toBeOnTheScreen();
});

it('keeps the note when the request fails', async () => {
  app.api.isReachable = false;

  await submitReport('要求先转账');

  expect(await screen.findByText('当前离线，联网后才能提交举报。')).toBeOnTheScreen();
  expect(screen.getByLabelText('补充说明')).toHaveDisplayValue('要求先转账');
});

it('restores an unsent note', async () => {
  fireEvent.changeText(screen.getByLabelText('补充说明'), '要求先转账');

  await app.restart(REPORT_URL);

  expect(screen.getByLabelText('补充说明')).toHaveDisplayValue('要求先转账');
});

it('points to the police for a threat of violence', async () => {
  await pressControl('暴力威胁', 'radio');

  expect(screen.getByRole('button', { name: /请先报警/ })).toBeOnTheScreen();
});
