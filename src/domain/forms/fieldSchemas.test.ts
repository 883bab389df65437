import {
  allowBlank,
  createIntegerSchema,
  createTextSchema,
} from './fieldSchemas';

const integerSchema = createIntegerSchema({ minimum: 1, maximum: 5000 });

it('counts an emoji as one character', () => {
  expect(createTextSchema({ maxLength: 2 }).parse('🎸🎸')).toBe('🎸🎸');
});

it('rejects whitespace as required text', () => {
  const result = createTextSchema({ minLength: 1, maxLength: 9 }).safeParse(
    '  ',
  );

  expect(result.error?.issues[0]?.message).toBe('This field is required.');
});

it('parses an integer that contains a space', () => {
  expect(integerSchema.parse('1 200')).toBe(1200);
});

it.each([
  ['', 'This field is required.'],
  ['1.5', 'Enter a whole number, in digits only.'],
  ['0', 'Enter 1 or more.'],
  ['5001', 'Enter 5000 or less.'],
])('rejects the integer input %p with %p', (text, expectedMessage) => {
  expect(integerSchema.safeParse(text).error?.issues[0]?.message).toBe(
    expectedMessage,
  );
});

it('parses a blank optional input as null', () => {
  expect(allowBlank(integerSchema).parse(' ')).toBeNull();
});
