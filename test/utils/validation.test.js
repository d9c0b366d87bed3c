import '../../src/locales';
import { createTextSchema } from '../../src/utils/validation';

it('accepts text at the limit after trimming', () => {
  expect(createTextSchema(3).parse(' abc ')).toBe('abc');
});

it('names the excess and the limit for text that is too long', () => {
  const { error } = createTextSchema(2000).safeParse('a'.repeat(2002));

  expect(error.issues[0].message).toBe('This is 2 characters too long. The limit is 2,000.');
});
