import { bookInputSchema, toBookInput } from '@/domain/books/bookInput';
import {
  clubInputSchema,
  displayNameSchema,
  invitationLinkSchema,
  inviteeEmailSchema,
  isClubNameConfirmed,
} from '@/domain/clubs/clubInput';
import { getNewMeetingInput, meetingInputSchema } from '@/domain/meetings/meetingInput';
import { noteInputSchema } from '@/domain/notes/noteCommands';
import { promptTextSchema } from '@/domain/notes/promptCommands';
import { EMPTY_ZONE_RECORDS } from '@/domain/records/ZoneRecords';
import { parseInput } from '@/domain/validation';

const meetingInput = getNewMeetingInput({ records: EMPTY_ZONE_RECORDS, userId: 'maya' }, 0);
const parseClub = (values) =>
  parseInput(clubInputSchema, { name: 'Club', description: '', ...values });
const parseBook = (values) =>
  parseInput(bookInputSchema, { ...toBookInput({ title: 'Dune' }), ...values });
const parseMeeting = (values) => parseInput(meetingInputSchema, { ...meetingInput, ...values });

const requiredFields: [string, number, (text: string) => string][] = [
  ['club name', 60, (name) => parseClub({ name }).name],
  ['display name', 40, (name) => parseInput(displayNameSchema, name)],
  ['title', 200, (title) => parseBook({ title }).title],
  ['note', 5000, (text) => parseInput(noteInputSchema, { text, isPrivate: true }).text],
  ['prompt', 500, (text) => parseInput(promptTextSchema, text)],
];
const optionalFields: typeof requiredFields = [
  ['club description', 300, (description) => parseClub({ description }).description],
  ['author list', 300, (authors) => parseBook({ authors }).authors.join()],
  ['pitch', 500, (pitch) => parseBook({ pitch }).pitch],
  ['location', 200, (location) => parseMeeting({ location }).location],
  ['agenda item', 200, (text) => parseMeeting({ agenda: [{ text }] }).agenda.join()],
];

describe('text fields', () => {
  it.each([...requiredFields, ...optionalFields])(
    'limit the %s to %i code points after trimming',
    (_name, maxLength, parseText) => {
      expect(parseText(` ${'📚'.repeat(maxLength)}\n`)).toBe('📚'.repeat(maxLength));
      expect(() => parseText('a'.repeat(maxLength + 1))).toThrow(
        `Use ${maxLength.toLocaleString()} characters or fewer`,
      );
    },
  );

  it.each(requiredFields)(
    'require one visible character in the %s',
    (_name, _maxLength, parseText) => {
      expect(parseText('V')).toBe('V');
      for (const text of ['', ' \n\u00a0', '\u200b\u200e'])
        expect(() => parseText(text)).toThrow(/^(Enter|Write)/);
    },
  );

  it.each(optionalFields)('accept a blank %s', (_name, _maxLength, parseText) => {
    expect(parseText('  ')).toBe('');
  });
});

describe('the book form', () => {
  it.each([
    ['title', ' The  Left\nHand ', 'The Left Hand'],
    ['year', ' １９６５ ', 1965],
    ['year', '', null],
    ['year', '9999', 9999],
    ['pageCount', '1', 1],
    ['pageCount', '1,225', 1225],
    ['pageCount', '1.225', 1225],
    ['pageCount', '99999', 99999],
    ['isbn', ' 2253002690 ', '9782253002697'],
    ['isbn', ' ', null],
  ])('reads the %s %j as %j', (field, text, expected) => {
    expect(parseBook({ [field]: text })[field]).toBe(expected);
  });

  it.each([
    ['year', '0', 'Enter a year'],
    ['year', '10000', 'Enter a year'],
    ['year', '1960s', 'Enter a year'],
    ['pageCount', '-4', 'Enter a number'],
    ['pageCount', '4.5', 'Enter a number'],
    ['pageCount', '1e3', 'Enter a number'],
    ['pageCount', '100000', 'Enter a number'],
    ['isbn', '12345', '10 or 13 digits'],
    ['isbn', '9780441013594', 'check digit'],
  ])('refuses the %s %j', (field, text, message) => {
    expect(() => parseBook({ [field]: text })).toThrow(message);
  });

  it('refuses a photo above the size limit', () => {
    const coverPhoto = { imageId: 'image', dataUri: 'a'.repeat(200_001) };
    expect(() => parseBook({ coverPhoto })).toThrow('too large');
  });
});

describe('the meeting form', () => {
  it.each(['15', ' 480 '])('accepts the duration %j', (durationMin) => {
    expect(parseMeeting({ durationMin }).durationMin).toBe(Number(durationMin));
  });

  it.each(['14', '481', '', '90.5', '-30', '2h'])('refuses the duration %j', (durationMin) => {
    expect(() => parseMeeting({ durationMin })).toThrow('Enter 15 to 480 minutes');
  });

  it('limits the agenda to 20 items, not counting blank ones', () => {
    const items = Array(20).fill({ text: 'Item' });
    expect(parseMeeting({ agenda: [...items, { text: ' ' }] }).agenda).toHaveLength(20);
    expect(() => parseMeeting({ agenda: [...items, { text: 'Item' }] })).toThrow('up to 20 items');
  });

  it.each([
    [' ', null],
    [' HTTPS://Meet.example/Room ', 'https://meet.example/Room'],
  ])('reads the link %j as %j', (link, expected) => {
    expect(parseMeeting({ link }).link).toBe(expected);
  });

  it('drops unknown and repeated reminder offsets', () => {
    expect(parseMeeting({ reminderOffsetsMin: [30, 5, 1440, 30] }).reminderOffsetsMin).toEqual([
      1440, 30,
    ]);
  });
});

describe('the membership forms', () => {
  it('normalize an email address', () => {
    expect(parseInput(inviteeEmailSchema, ' Tom@Example.com ')).toBe('tom@example.com');
  });

  it('extract the link from a pasted invitation', () => {
    expect(parseInput(invitationLinkSchema, 'Join us (https://cloud.example/a).')).toBe(
      'https://cloud.example/a',
    );
  });

  it('refuse an invitation without a link', () => {
    expect(() => parseInput(invitationLinkSchema, 'Join us')).toThrow('whole invitation link');
  });

  it.each([
    [" maya's  CLUB", true],
    ['Maya', false],
  ])('compare the confirmation %j with the club name', (typedName, expected) => {
    expect(isClubNameConfirmed('Maya’s Club', typedName)).toBe(expected);
  });
});
