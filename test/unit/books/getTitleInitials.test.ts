import { getNameInitials, getTitleInitials } from '@/domain/books/getTitleInitials';

it.each([
  ['The Remains of the Day', 'RD'],
  ['Small Things Like These', 'ST'],
  ['Piranesi: The Complete Etchings', 'PC'],
  ['The Dark Brain of Piranesi', 'DB'],
  ['dune', 'D'],
  ['Moby-Dick', 'MD'],
  ['On Beauty', 'OB'],
  ['Pride & Prejudice', 'PP'],
  ['“The Yellow Wallpaper”', 'YW'],
  ['L’e\u0301tranger', 'É'],
  ['1984', '1'],
  ['The', 'T'],
  ['???', '?'],
  ['  ', ''],
  ['👩🏽‍🚀 🇯🇵 🐋', '👩🏽‍🚀🇯🇵'],
  ['❤️ Stories', '❤️S'],
  ['𠮷野家', '𠮷'],
  ['『三体』', '三'],
  ['गोदान', 'गो'],
  ['\u200fסיפור על אהבה', 'סע'],
  ['موسم الهجرة', 'م\u200cه'],
])('abbreviates the title %j as %j', (title, expectedInitials) => {
  expect(getTitleInitials(title)).toBe(expectedInitials);
});

it.each([
  ['An Nguyen', 'AN'],
  ['Mary-Jane van der Berg', 'MB'],
  ['maya', 'M'],
])('abbreviates the name %j as %j', (name, expectedInitials) => {
  expect(getNameInitials(name)).toBe(expectedInitials);
});
