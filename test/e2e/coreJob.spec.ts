import { expect, test } from '@playwright/test';
import { PreviewApp } from '../support/PreviewApp';

test('a new user creates a club, holds a poll, and finds the winner after a reload', async ({
  page,
}) => {
  const app = await new PreviewApp(page).launch();
  await app.createClub('Tuesday Readers', 'Robin');
  await app.openTab('Proposals');
  for (const title of ['Atonement', 'Beloved', 'Circe']) await app.proposeManually(title);
  await app.tap('Start ranked poll', 'Select all', 'Start poll');

  await app.tap('Rank Atonement', 'Rank Beloved', 'Rank Circe');
  await app.drag(page.getByTestId('drag-handle').nth(2), { y: -200 });
  await app.tap('Submit ballot');
  await expect(app.getControl('Choice 1: Circe')).toBeVisible();

  await app.tap('Close poll', 'Close and count');
  await expect(app.getText('Circe wins with 1 of 1 vote, more than half.')).toBeVisible();
  await app.tap('Make current read');
  await expect(app.getControl(/Reading now Circe/i)).toBeVisible();

  await app.launch({ mode: 'offline' });
  await app.tap(/Tuesday Readers/);
  await expect(app.getControl(/Reading now Circe/i)).toBeVisible();
  expect(app.pageErrors).toEqual([]);
});

test("a second member's ballot reaches the owner's tab", async ({ page, context }) => {
  const owner = await new PreviewApp(page).openClub('maya');
  await expect(owner.getText('3 of 5 members voted')).toBeVisible();

  const member = await new PreviewApp(await context.newPage(), owner.cloudName).openClub('tom');
  await member.tap('Rank the books', 'Rank Dune', 'Submit ballot');

  await expect(owner.getText('4 of 5 members voted')).toBeVisible();
});

test('a long proposal list renders only the rows near the viewport', async ({ page }) => {
  const app = await new PreviewApp(page).openClub('long-texts', 'The Society');
  await app.openTab('Proposals');
  await expect(app.getText(/500 books/)).toBeVisible();
  await expect(app.getControl(/^Options for/)).toBeVisible();
  expect(await page.getByRole('button', { name: /^Options for/ }).count()).toBeLessThan(20);
});
