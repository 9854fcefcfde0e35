import { expect } from '@playwright/test';
import { PreviewApp } from '../PreviewApp';
import type { Scenario } from './Scenario';

export const readingScenarios: Record<string, Scenario> = {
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
    await app.choose(/^Prompts/);
    await inspect('finished-prompts');
    await app.tap('Book options', 'Change finish date');
    await inspect('finish-date-sheet');
  },
};
