import { getNightSegments } from './nightTimeline';

test('a window across midnight is one segment', () => {
    expect(getNightSegments('21:00', '06:00')).toEqual([{ start: 0.375, end: 0.75 }]);
});

test('a window across noon is two segments', () => {
    expect(getNightSegments('09:00', '15:00')).toEqual([
        { start: 0, end: 0.125 },
        { start: 0.875, end: 1 },
    ]);
});

test('a window that ends at noon has no empty segment', () => {
    expect(getNightSegments('00:00', '12:00')).toEqual([{ start: 0.5, end: 1 }]);
});
