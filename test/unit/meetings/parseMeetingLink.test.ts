import { parseMeetingLink } from '@/domain/meetings/parseMeetingLink';

it.each([
  ['https://meet.example.com/a-b?pwd=X1#room', 'https://meet.example.com/a-b?pwd=X1#room'],
  ['  http://example.com/room\n', 'http://example.com/room'],
  ['HTTPS://Example.COM/Room', 'https://example.com/Room'],
  ['https://example.com:8443', 'https://example.com:8443/'],
  ['https://bücher.example/café', 'https://xn--bcher-kva.example/caf%C3%A9'],
])('accepts %j as %j', (text, expectedLink) => {
  expect(parseMeetingLink(text)).toBe(expectedLink);
});

it.each([
  '',
  'notaurl',
  'example.com/room',
  'https://',
  'https://?room=1',
  'https:example.com',
  'https:///example.com',
  'https://example.com\\room',
  'https://example.com:99999',
  'https://exa mple.com',
  'https://example.com/my room',
  'https://example.com/a\nb',
  'https://example.com/\u202eroom',
  'Join at https://example.com',
  'ftp://example.com',
  'javascript:alert(1)',
  'zoommtg://example.com/join',
])('rejects %j', (text) => {
  expect(parseMeetingLink(text)).toBeNull();
});

it('accepts its own output unchanged', () => {
  const link = parseMeetingLink('HTTP://Bücher.example/é?q=ü');
  expect(link).not.toBeNull();
  expect(parseMeetingLink(link!)).toBe(link);
});
