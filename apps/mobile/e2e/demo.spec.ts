import { expect, test } from '@playwright/test';

import { addressOf } from './support/setting';

test('the demo site logs time, keeps it over a reload, and asks nothing of any other address', async ({
  page,
}) => {
  const origins = new Set<string>();
  page.on('request', (request) => origins.add(new URL(request.url()).origin));
  await page.goto(addressOf('demo'));
  await expect(page.getByText('This is a demo.')).toBeVisible();
  await page.getByTestId('setup-submit').click();
  await page.getByTestId('log-key').fill('PRJ-12');
  await page.getByTestId('log-time').fill('1h30m');
  await page.getByTestId('log-submit').click();
  await expect(page.getByTestId('summary-count')).toHaveText('1 entry');

  await page.reload();
  await expect(page.getByTestId('summary-total')).toHaveText('1h 30m');
  await expect(page.getByTestId('summary-as-of')).toBeHidden();
  await expect(page.getByTestId('summary-total')).toHaveText('1h 30m');
  expect([...origins]).toEqual([addressOf('demo')]);
});
