import { expect, test } from '@playwright/test';
import { PreviewApp } from '../support/PreviewApp';

test.use({ viewport: { width: 320, height: 568 } });

test('an error below the visible part of a form scrolls into view', async ({ page }) => {
  const app = await new PreviewApp(page).openClub('maya');
  await app.openTab('Proposals');
  await app.tap('Propose a book', 'Enter manually');
  await app.fill('ISBN', '978-0-441-01359-4');
  await app.fill('Title', 'Emma');
  await app.tap('Add proposal');
  await expect(app.getText(/check digit/)).toBeInViewport({ ratio: 1 });
});

test('a ballot taller than the screen scrolls by touch', async ({ page }) => {
  const app = await new PreviewApp(page).openClub('maya');
  await app.tap('Rank the books');
  await app.drag(app.getControl('Rank Dune'), { y: -280 });
  await expect(app.getText(/If your first choice is out/)).toBeInViewport();
});
