import { expect, test } from '@playwright/test';
import { PreviewApp } from '../support/PreviewApp';

const COVER_PHOTO_PATH = 'dev/public/covers/circe.png';

test('an owner, a host and a member take a book from proposal to History', async ({
  page,
  context,
}) => {
  test.slow();
  const setTime = (time: string) => context.clock.setSystemTime(new Date(time));
  await setTime('2027-03-01T12:00');
  const owner = await new PreviewApp(page).launch();
  await owner.createClub('Tuesday Readers', 'Robin');
  await owner.tap(/^Invite members/, 'Invite');
  const invitationUrl = await owner.readSharedText();
  await owner.tap('Back');

  async function joinClub(name: string) {
    const app = await new PreviewApp(await context.newPage(), owner.cloudName).launch({
      account: name,
    });
    await app.tap('Accept invitation');
    await app.fill('Invitation link', invitationUrl);
    await app.tap('Join club');
    await app.fill('Your name', name);
    await app.tap('Save name');
    await app.openTab('Proposals');
    return app;
  }
  const host = await joinClub('Alex');
  const member = await joinClub('Sam');

  await test.step('members propose books', async () => {
    await host.tap('Propose a book');
    await host.fill('Search for a book', 'dune');
    await host.tap(/^Dune Frank/, 'Add proposal');
    await member.tap('Propose a book', 'Enter manually', 'Add a cover photo');
    const fileChooser = member.page.waitForEvent('filechooser');
    await member.tap('Choose from library');
    await (await fileChooser).setFiles(COVER_PHOTO_PATH);
    await expect(member.getControl('Change cover')).toBeVisible();
    await member.fill('Title', 'Circe');
    await member.tap('Add proposal');
    await owner.openTab('Proposals');
    await expect(page.locator('img[src^="data:image/jpeg"]')).toBeAttached();
  });

  await test.step('the poll closes at its closing time', async () => {
    await owner.tap('Start ranked poll', 'Select all', /^Closing time:/);
    await page.getByLabel('Closing time picker').fill('2027-03-04T20:00');
    await owner.tap('Start poll', 'Rank Dune', 'Submit ballot');
    for (const app of [host, member]) {
      await app.tap('Go to the open poll', 'Rank Circe', 'Submit ballot', 'Done');
      await app.openTab('Now');
    }
    await expect(owner.getText('3 of 3 members voted')).toBeVisible();
    await setTime('2027-03-04T20:00');
    await context.clock.fastForward('01:00');
    await owner.tap('Make current read');
    await expect(member.getControl(/Reading now Circe/i)).toBeVisible();
  });

  await test.step('the host schedules a meeting, and a member answers', async () => {
    await host.tap(/^Schedule a meeting/);
    await host.fill('Location', '14 Alder Street');
    await host.tap('Schedule meeting');
    await member.choose('Going');
    await expect(host.getControl('Going 1', 'radio')).toBeVisible();
  });

  await test.step('the finished book and the meeting reach History', async () => {
    await member.tap(/Reading now/i);
    await member.choose('5 stars');
    await setTime('2027-03-30T12:00');
    await context.clock.fastForward('01:00');
    await owner.tap(/Reading now/i, 'Finished', 'Back');
    await owner.openTab('History');
    await expect(owner.getControl(/Circe Finished Mar 30 Rated 5\.0/)).toBeVisible();
    await owner.choose('Meetings');
    await expect(owner.getControl(/Circe.*Hosted by Alex/)).toBeVisible();
  });
});
