import { describe, expect, it } from 'vitest';
import { computeAverage } from '../../src/progress/aggregates.js';

describe('computeAverage', () => {
  it('returns null for no values', () => {
    expect(computeAverage([])).toBeNull();
  });

  it.each([
    ['a mean of 1.33', [1, 1, 2], 1.3],
    ['a mean of 2.25', [2, 2, 2, 3], 2.3],
    ['a mean of 3.05, which has no exact binary form', [...Array(19).fill(3), 4], 3.1],
  ])('rounds %s half up to one decimal', (_, values, expectedAverage) => {
    expect(computeAverage(values)).toBe(expectedAverage);
  });
});
