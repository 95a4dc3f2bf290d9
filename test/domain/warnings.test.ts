import { Fraction } from 'fraction.js';

import {
  checkHighFluids,
  checkHighGir,
  checkHighGirWithFeeds,
  checkHighLipid,
  checkHypotonic,
  checkLowFluids,
} from '@/domain/warnings';

describe('checkHighGir', () => {
  it('returns no warning at exactly 12', () => {
    expect(checkHighGir(new Fraction(12))).toEqual([]);
  });

  it.each([
    ['12.0001', true],
    ['12.049', true],
    ['12.05', false],
  ])('warns at %s with roundsToThreshold %s', (gir, roundsToThreshold) => {
    expect(checkHighGir(new Fraction(gir))).toEqual([{ code: 'highGir', roundsToThreshold }]);
  });
});

describe.each([
  {
    code: 'highGirWithFeeds',
    checkValue: checkHighGirWithFeeds,
    inside: '12.049',
    outside: '12.05',
  },
  { code: 'highFluids', checkValue: checkHighFluids, inside: '200.049', outside: '200.05' },
  { code: 'lowFluids', checkValue: checkLowFluids, inside: '19.95', outside: '19.949' },
  { code: 'highLipid', checkValue: checkHighLipid, inside: '4.049', outside: '4.05' },
  { code: 'hypotonic', checkValue: checkHypotonic, inside: '4.95', outside: '4.949' },
])('caution $code', ({ code, checkValue, inside, outside }) => {
  it(`is absent at ${inside}, which is displayed as the threshold`, () => {
    expect(checkValue(new Fraction(inside))).toEqual([]);
  });

  it(`is present at ${outside}`, () => {
    expect(checkValue(new Fraction(outside))).toEqual([{ code }]);
  });
});
