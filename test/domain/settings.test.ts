import { DEFAULT_SETTINGS, toggleStockBag } from '@/domain/settings';

it('follows the system theme by default', () => {
  expect(DEFAULT_SETTINGS.theme).toBe('system');
});

describe('toggleStockBag', () => {
  it('inserts an absent bag in ascending order', () => {
    expect(toggleStockBag([5, 50], 10)).toEqual([5, 10, 50]);
  });

  it('removes a present bag', () => {
    expect(toggleStockBag([5, 50], 5)).toEqual([50]);
  });

  it('keeps the last bag', () => {
    expect(toggleStockBag([50], 50)).toEqual([50]);
  });
});
