import { SAMPLE_IMAGE } from '../../../tests/support/sampleImage';
import { createPickedImage } from './formImages';
import { shopFormSchema, suggestSlug } from './shopForm';

const { slug: slugSchema, avatarImageId: avatarSchema } = shopFormSchema.shape;

it.each([
  ['Run With Me', 'run-with-me'],
  ['  Mochi & Moss! ', 'mochi-moss'],
  ['🌼 Björk’s Straße', 'bjorks-strasse'],
  ['ＤＪ Søren', 'dj-soren'],
  ['もち', ''],
  ['The Very Long Sunday Afternoons Club', 'the-very-long-sunday'],
  ['a'.repeat(31), 'a'.repeat(30)],
])('suggests for %p the slug %p', (displayName, expectedSlug) => {
  expect(suggestSlug(displayName)).toBe(expectedSlug);
});

it('trims a slug', () => {
  expect(slugSchema.parse(' run-with-me ')).toBe('run-with-me');
});

it('lowercases a slug', () => {
  expect(slugSchema.parse('Run-With-Me')).toBe('run-with-me');
});

it.each([
  ['ab', 'Use at least 3 characters.'],
  ['a'.repeat(31), 'Use at most 30 characters.'],
  ['run/with me', 'Use only the letters a to z, digits and hyphens.'],
])('rejects the slug %p', (slug, expectedMessage) => {
  expect(slugSchema.safeParse(slug).error?.issues[0]?.message).toBe(
    expectedMessage,
  );
});

it('rejects an avatar that is still uploading', () => {
  const image = createPickedImage(SAMPLE_IMAGE);

  expect(avatarSchema.safeParse(image).error?.issues[0]?.message).toBe(
    'Wait for the upload to finish.',
  );
});
