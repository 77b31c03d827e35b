import { screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import { Button } from '@/design-system';
import { buildErrorResponse } from '@test/fake-api';
import { buildPostState } from '@test/posts';
import { pressControl, readTexts, TestApp } from '@test/render-app';

import { usePostMenu } from './use-post-menu';

type MenuOptions = Parameters<ReturnType<typeof usePostMenu>>[0];

const AUTHOR = { id: 'user-2', nickname: '老陈' };

async function openMenu(options: Partial<MenuOptions>): Promise<TestApp> {
  function MenuButton(): ReactElement {
    const showPostMenu = usePostMenu();
    return (
      <Button label="更多" onPress={() => showPostMenu({ id: 'post-1', title: '折叠自行车', ...options })} />
    );
  }
  const app = new TestApp({ menu: MenuButton });
  app.signIn();
  await app.launch('/menu');
  await pressControl('更多');
  return app;
}

it.each([
  ['an own post', { author: AUTHOR, ownState: buildPostState() }, ['编辑', '删除']],
  ["another member's post", { author: AUTHOR }, ['举报内容', '举报发布者', '屏蔽发布者']],
  ['editorial content', {}, ['举报内容']],
])('offers the actions that apply to %s', async (_, options, expectedTitles) => {
  await openMenu(options);

  const titles = readTexts(screen.getAllByText(/^(编辑|删除|举报|屏蔽)/));
  expect(titles).toEqual(expectedTitles);
});

it('blocks the author after confirmation', async () => {
  const onHidden = jest.fn();
  const app = await openMenu({ author: AUTHOR, onHidden });
  app.api.on('PUT /me/blocks/user-2', undefined);

  await pressControl('屏蔽发布者');
  await pressControl('确认屏蔽');

  expect(app.api.listCalls('PUT /me/blocks/user-2')).toHaveLength(1);
  expect(onHidden).toHaveBeenCalled();
});

it('keeps the post and says why when its deletion fails', async () => {
  const onHidden = jest.fn();
  const app = await openMenu({ ownState: buildPostState(), onHidden });
  app.api.on('DELETE /me/posts/post-1', buildErrorResponse(429, 'rate_limited'));

  await pressControl('删除');
  await pressControl('确认删除');

  expect(screen.getByText('操作太频繁了，请稍后再试')).toBeOnTheScreen();
  expect(onHidden).not.toHaveBeenCalled();
});
