import { escapeHtml } from '@/services/reminders/escapeHtml';

it('escapes markup and preserves line breaks', () => {
  expect(escapeHtml('<b>Q&A</b>\nRoom 2')).toBe('&lt;b&gt;Q&amp;A&lt;/b&gt;<br>Room 2');
});
