import { aMoment, aTrack } from '../../../__tests__/support/fixtures';
import { axisTicks, dayBars } from '../utils/dayBars';

test('each moment is drawn at its time, or beside its neighbour, with the share that has music', () => {
  const tracks = [aTrack()];
  const bars = dayBars([
    aMoment({ tracks }),
    aMoment({ startsAt: '20:00', lastsMin: 120, tracks }),
    aMoment({ loopMode: 'moment', tracks }),
    aMoment({ lastsMin: 2, tracks }),
    aMoment({ startsAt: '00:30' }),
  ]);
  expect(bars.map(({ start, length, music }) => `${start}: ${music} of ${length}`)).toEqual([
    '1197: 3 of 3',
    '1200: 3 of 120',
    '1320: 3 of 3',
    '1323: 2 of 2',
    '1470: 0 of 0',
  ]);
  expect(axisTicks(1197, 1470, 3)).toEqual([1200, 1320, 1440]);
});
