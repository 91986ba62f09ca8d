import { readMinutes, readSongLength, readTimeOfDay } from '../typedTimes';

const expectAll = (read, texts: string, expected) =>
  texts.split('|').forEach((text) => expect([text, read(text)]).toEqual([text, expected]));

test.each([
  [
    '1.30pm|1330|13:30|13.30|13h30|1:30 PM|1:30\u202fp.m.|130p| 1 30 pm |13,30|13:30pm|１３：３０|13:30:00|about 1330 hrs',
    { value: '13:30' },
  ],
  ['00:30|0:30|0030|12.30am|24:30', { value: '00:30' }],
  ['2pm|14|14h|02:00 PM', { value: '14:00' }],
  ['09:05|0905|9.05am', { value: '09:05' }],
  ['noon|12 noon|12pm', { value: '12:00' }],
  ['midnight|12am|24:00', { value: '00:00' }],
  ['1.30|1:30|130', { value: '13:30', choices: ['01:30', '13:30'] }],
  ['11:00|11', { value: '11:00', choices: ['11:00', '23:00'] }],
  ['12:30', { value: '12:30', choices: ['00:30', '12:30'] }],
  ['25:00|13:60|13:3|13:30am|0pm|soon|-1|13300', {}],
])('the times %s', (texts, expected) => expectAll(readTimeOfDay, texts, expected));

test.each([
  [
    '90|1h30|1 h 30 min|90m|90 mins|1.5h|1,5 hours|1.5|1 hour and 30 minutes|an hour and a half|~90|1:30 h|９０',
    { value: 90 },
  ],
  ['2h|2 hrs|120 min|2.00', { value: 120 }],
  ['half an hour|0:30', { value: 30 }],
  ['3:30', { value: 210, choices: [210, 4] }],
  ['1.25 h', { value: 85, choices: [85, 75] }],
  ['ages|-5|1h-30|h|30-45', {}],
])('the lengths %s', (texts, expected) => expectAll(readMinutes, texts, expected));

test.each([
  ['2:30|2.30|2,30|2m30|2 min 30 s|2.5|2.5 min|2:30 min|150|150s', 150_000],
  ['3|3 min|180', 180_000],
  ['|short|2:75', null],
])('the song lengths %s', (texts, expected) => expectAll(readSongLength, texts, expected));
