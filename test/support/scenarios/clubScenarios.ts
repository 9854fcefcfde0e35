import { expect } from '@playwright/test';
import { PreviewApp } from '../PreviewApp';
import type { Scenario } from './Scenario';

export const clubScenarios: Record<string, Scenario> = {
  async start(app, inspect) {
    await app.launch({ account: 'none' });
    await inspect('no-account');
    await app.launch({ mode: 'slow' });
    await inspect('clubs-loading');
    await app.launch();
    await app.tap('Accept invitation');
    await app.fill('Invitation link', 'https://cloud.example/share/revoked');
    await app.tap('Join club');
    await expect(app.getText(/isn't valid/)).toBeVisible();
    await inspect('invitation-invalid');
    await app.setDevOption('mode', 'slow');
    await app.tap('Join club');
    await inspect('invitation-joining');
    await app.launch();
    await expect(app.getHeading('No clubs yet')).toBeVisible();
    await inspect('clubs-empty');
    await app.tap('New club', 'Create club');
    await inspect('new-club-error');
    await app.fill('Club name', 'Thursday Poets');
    await app.tap('Cancel');
    await inspect('discard-sheet');
    await app.tap('Keep editing', 'Create club');
    await app.fill('Your name', 'Robin');
    await inspect('display-name');
    await app.tap('Save name');
    for (const tab of ['Now', 'Proposals', 'Meetings', 'History']) {
      await app.openTab(tab);
      await inspect(`${tab.toLowerCase()}-empty`);
    }
    await app.tap('Club menu', 'Members');
    await inspect('members-alone');
  },

  async club(app, inspect) {
    await app.launch({ account: 'maya' });
    await expect(app.getControl(/Tuesday Readers/)).toBeVisible();
    await inspect('clubs');
    await app.tap(/Tuesday Readers/);
    await inspect('now');
    await app.tap('Club menu');
    await inspect('menu');
    await app.tap('Delete club', 'Delete for everyone');
    await inspect('delete-sheet');
    await app.tap('Close', 'Club menu', 'Edit club');
    await inspect('edit');
    await app.tap('Cancel', 'Club menu', 'Members');
    await inspect('members');
    await app.tap('Remove Tom');
    await inspect('remove-sheet');
    await app.tap('Cancel', 'Back');
    await app.setDevOption('mode', 'offline');
    await app.choose('Maybe');
    await inspect('now-offline');
    await app.setDevOption('mode', 'refuse');
    await expect(app.getText(/cloud storage is full/)).toBeVisible();
    await inspect('now-refused');
  },

  async member(app, inspect) {
    await app.openClub('maya', 'Big Books Only');
    await inspect('now-up-next');
    await app.tap('See results');
    await inspect('results-tie');
    await app.tap('Back');
    await app.openTab('Proposals');
    await inspect('proposals');
    await app.tap('Club menu', 'Leave club');
    await inspect('leave-sheet');
    await app.tap('Cancel');
    const owner = await new PreviewApp(await app.page.context().newPage(), app.cloudName).openClub(
      'jo',
      'Big Books Only',
    );
    await owner.tap('Club menu', 'Members', 'Remove Maya', 'Remove member');
    await expect(app.getHeading('This club is no longer here')).toBeVisible();
    await owner.page.close();
    await inspect('removed');
    await app.launch({ account: 'maya' });
    await inspect('removal-notice');
  },

  async failures(app, inspect) {
    await app.openClub('maya', 'Tuesday Readers', { invitation: 'email' });
    await app.tap('Club menu', 'Members', 'Invite');
    await app.fill('Email address', 'tom@');
    await app.tap('Create invitation');
    await inspect('invitee-email');
    await app.openClub('tom', 'Tuesday Readers', { mode: 'refuse' });
    await app.choose('Going');
    await app.tap('Club menu', 'Leave club', 'Leave club');
    await expect(app.getControl('Leave anyway')).toBeVisible();
    await inspect('leave-warning');
    await app.page.addInitScript(() => {
      Storage.prototype.setItem = () => {
        throw new Error('setItem is disabled.');
      };
    });
    await app.launch({ account: 'priya' });
    await expect(app.getHeading("Couldn't open your clubs")).toBeVisible();
    await inspect('storage');
  },
};
