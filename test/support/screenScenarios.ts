import { expect } from '@playwright/test';
import { PreviewApp } from './PreviewApp';

/** Walks through part of the app, and calls `inspect` on each state that it reaches. */
type Tour = (app: PreviewApp, inspect: (stateName: string) => Promise<void>) => Promise<void>;

/** Every screen and state. The screenshots and the accessibility checks both follow these tours. */
export const screenTours: Record<string, Tour> = {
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

  async proposals(app, inspect) {
    await app.openClub('maya');
    await app.openTab('Proposals');
    await inspect('list');
    await app.tap('Options for Kindred');
    await inspect('menu');
    await app.tap('Start ranked poll');
    await inspect('poll-already-open');
    await app.tap('Cancel', 'Pick directly: Kindred');
    await inspect('pick-sheet');
    await app.tap('Cancel', /^Dune/);
    await inspect('detail');
    await app.tap('Back', /^Withdrawn/);
    await app.getControl('Restore Moby-Dick').scrollIntoViewIfNeeded();
    await inspect('withdrawn');
    await app.tap('Propose a book');
    await inspect('search-idle');
    await app.fill('Search for a book', 'zzz');
    await expect(app.getHeading('No books found')).toBeVisible();
    await inspect('search-no-results');
    await app.fill('Search for a book', 'dune');
    await expect(app.getControl(/^Dune Messiah/)).toBeVisible();
    await inspect('search-results');
    await app.tap(/^Dune Frank/);
    await inspect('form-filled');
    await app.tap('Change cover');
    await inspect('cover-sheet');
    await app.tap('Remove cover');
    await app.fill('ISBN', '978-0-441-01359-4');
    await app.tap('Add proposal');
    await inspect('form-error');
    await app.setDevOption('lookup', 'slow');
    await app.fill('Search for a book', 'circe');
    await inspect('search-loading');
    await app.setDevOption('lookup', 'refuse');
    await app.fill('Search for a book', 'beloved');
    await expect(app.getText("Couldn't reach book search")).toBeVisible();
    await inspect('search-failed');
    await app.tap('Cancel', 'Discard');
    await app.setDevOption('mode', 'offline');
    await app.tap('Propose a book');
    await inspect('search-offline');
  },

  async poll(app, inspect) {
    await app.openClub('maya');
    await app.tap('Rank the books');
    await inspect('ballot-unranked');
    await app.tap('Rank Dune', 'Rank Kindred', 'Rank The Remains of the Day');
    await inspect('ballot-ranked');
    await app.tap('Choice 2: Kindred');
    await inspect('pitch-sheet');
    await app.tap('Move up', 'Submit ballot');
    await expect(app.getText('Your ballot is in')).toBeVisible();
    await inspect('ballot-submitted');
    await app.tap('Poll options');
    await inspect('menu');
    await app.tap('Change closing time', /^Closing time:/);
    await inspect('closing-time');
    await app.tap('Close');
    await app.setDevOption('mode', 'offline');
    await app.tap('Rank Station Eleven', 'Update ballot');
    await inspect('ballot-queued');
    await app.tap('Close poll', 'Close and count');
    await inspect('closed-offline');
    await app.setDevOption('mode', 'succeed');
    await expect(app.getControl('Make current read')).toBeVisible();
    await inspect('results');
    await app.tap('Cancel poll', 'Cancel the poll');
    await inspect('cancelled');
    await app.tap('See proposals', 'Start ranked poll');
    await app.getControl(/^Kindred/, 'checkbox').click();
    await inspect('start');
    await app.tap('Select all', 'Start poll', 'Poll options', 'Close poll', 'Close and count');
    await expect(app.getHeading('No winner')).toBeVisible();
    await inspect('no-winner');
  },

  async meetings(app, inspect) {
    await app.openClub('maya');
    await app.openTab('Meetings');
    await app.tap(/^Past meetings/);
    await inspect('list');
    await app.tap(/Hosted by you.*Alder/);
    await inspect('detail');
    await app.tap('Meeting options', 'Edit');
    await inspect('form');
    await app.tap(/^Host:/);
    await inspect('host-sheet');
    await app.choose('Tom');
    await app.fill('Link', 'notaurl');
    await app.tap('Save changes');
    await app.getControl('30 minutes', 'checkbox').scrollIntoViewIfNeeded();
    await inspect('form-error');
    await app.openClub('tom', 'Tuesday Readers', { notifications: 'denied' });
    await app.tap(/Hosted by Maya/);
    await inspect('reminders-off');
    const owner = await new PreviewApp(await app.page.context().newPage(), app.cloudName).openClub(
      'maya',
    );
    await owner.tap(/Hosted by you/, 'Meeting options', 'Delete', 'Delete meeting');
    await expect(app.getHeading('This meeting was deleted')).toBeVisible();
    await owner.page.close();
    await inspect('deleted');
  },

  async books(app, inspect) {
    await app.openClub('maya');
    await app.tap(/Reading now/i);
    await inspect('notes');
    await app.tap(/^Club average/);
    await inspect('ratings-sheet');
    await app.tap('Close', 'Add a note');
    await inspect('note-form');
    await app.tap('Cancel');
    await app.choose(/^Prompts/);
    await inspect('prompts');
    await app.tap('Add a prompt');
    await inspect('prompt-form');
    await app.tap('Cancel', 'Back');
    await app.openTab('History');
    await inspect('history');
    await app.choose('Polls');
    await inspect('history-polls');
    await app.choose('Meetings');
    await app.tap(/Circe/);
    await inspect('past-meeting');
    await app.tap('Circe');
    await inspect('finished');
    await app.tap('Back', 'Back', 'Add a past read', 'Enter manually');
    await inspect('past-read-form');
    await app.tap('Cancel');
    await app.openTab('Now');
    await app.tap(/Reading now/i, 'Finished');
    await inspect('finished-toast');
  },

  async longTexts(app, inspect) {
    await app.launch({ account: 'long-texts' });
    await expect(app.getControl(/The Society/)).toBeVisible();
    await inspect('clubs');
    await app.tap(/The Society/);
    await inspect('now');
    await app.tap('Rank the books', /^Rank Ten/, /^Rank 百/, /^Rank Donau/);
    await app.getHeading('Your ranking').scrollIntoViewIfNeeded();
    await inspect('ballot');
    await app.tap('Back', 'Discard', 'See results');
    await inspect('results');
    await app.tap('Back', /Reading now/i);
    await inspect('book');
    await app.getControl('Note options').scrollIntoViewIfNeeded();
    await inspect('notes');
    await app.tap('Back', /Hosted by/);
    await inspect('meeting');
    await app.getText(/^Not going · /).scrollIntoViewIfNeeded();
    await inspect('rsvps');
    await app.tap('Back', 'Club menu');
    await inspect('menu');
    await app.tap('Members');
    await inspect('members');
    await app.tap('Back');
    await app.openTab('Proposals');
    await inspect('proposals');
    await app.tap(/^Pick directly: Forty/);
    await inspect('pick-sheet');
    await app.tap('Cancel');
    await app.openTab('History');
    await inspect('history');
  },
};
