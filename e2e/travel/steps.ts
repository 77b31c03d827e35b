import type { Locator, Page } from '@playwright/test';

import { findButton, findText } from '../support/app';

export function findAttractionCard(page: Page, name: string): Locator {
  return page.getByTestId('attraction-card').filter({ has: page.getByText(name, { exact: true }) });
}

export async function openAttraction(page: Page, name: string): Promise<void> {
  await page.goto('/attractions');
  await page.getByRole('searchbox').fill(name);
  await findText(page, /^已显示全部 \d 个景点/).waitFor();
  await findAttractionCard(page, name).click();
  await findText(page, '景点介绍').waitFor();
}

export async function checkMessage(page: Page, message: string): Promise<void> {
  await page.getByLabel('链接或消息').fill(message);
  await findButton(page, '开始核对').click();
}
