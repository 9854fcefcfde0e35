import { expect } from '@playwright/test';
import type { Scenario } from './Scenario';

export const longTextScenarios: Record<string, Scenario> = {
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
