import { describe, expect, it } from 'vitest';
import { normalizeText } from '../../src/common/text.js';

describe('normalizeText', () => {
  it.each([
    ['  Crème \u00a0 BRÛLÉE ', 'creme brulee'],
    ['Jalapen\u0303o', 'jalapeno'],
    ['Süßkartoffel', 'susskartoffel'],
    ['Shepherd’s pie', "shepherd's pie"],
    ['ＲＩＣＥ', 'rice'],
    ['パン', 'パン'],
    ['दाल', 'दाल'],
  ])('normalizes %j to %j', (text, expected) => {
    expect(normalizeText(text)).toBe(expected);
  });
});
