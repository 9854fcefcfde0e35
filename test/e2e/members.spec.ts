import { expect, test } from '@playwright/test';
import { PreviewApp } from '../support/PreviewApp';

test('an invitee joins, and both member lists show 2 members', async ({ page, browser }) => {
  const owner = await new PreviewApp(page).launch();
  await owner.createClub('Tuesday Readers', 'Robin');
  await owner.tap('Club menu', 'Members', 'Invite');

  const invitee = await new PreviewApp(await browser.newPage(), owner.cloudName).launch({
    account: 'invitee',
  });
  await invitee.tap('Accept invitation');
  await invitee.fill('Invitation link', await owner.readSharedText());
  await invitee.tap('Join club');
  await invitee.fill('Your name', 'Alex');
  await invitee.tap('Save name', 'Club menu', 'Members');

  for (const app of [owner, invitee]) {
    await expect(app.getText('Tuesday Readers · 2 members')).toBeVisible();
    await expect(app.getText('Robin')).toBeVisible();
    await expect(app.getText('Alex')).toBeVisible();
  }
  await invitee.page.close();
});

test('the owner removes a member by swiping the row', async ({ page }) => {
  const app = await new PreviewApp(page).openClub('maya');
  await app.tap('Club menu', 'Members');
  await app.drag(app.getText('Tom'), { x: -130 });
  await app.tap('Remove member');
  await expect(app.getText('Tuesday Readers · 4 members')).toBeVisible();
});
