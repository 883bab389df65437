import { FakeFileOperations } from '../../../tests/support/FakeFileOperations';
import { TemporaryDirectory } from './TemporaryDirectory';

it('deletes the files of the previous run before it returns a path', async () => {
  const fs = new FakeFileOperations();
  await fs.writeFile('/temporary/1/label.pdf', 'address');

  await new TemporaryDirectory(fs, '/temporary').createPath('invoice.pdf');

  expect(fs.contentByPath.size).toBe(0);
});

it('returns different paths for the same file name', async () => {
  const directory = new TemporaryDirectory(
    new FakeFileOperations(),
    '/temporary',
  );

  const firstPath = await directory.createPath('label.pdf');

  expect(await directory.createPath('label.pdf')).not.toBe(firstPath);
});

it('replaces path separators and URI syntax in a file name', async () => {
  const directory = new TemporaryDirectory(
    new FakeFileOperations(),
    '/temporary',
  );

  const path = await directory.createPath('2027/01 #5.pdf');

  expect(path.split('/').at(-1)).toBe('2027_01__5.pdf');
});

it('ignores the deletion of a missing file', async () => {
  const directory = new TemporaryDirectory(
    new FakeFileOperations(),
    '/temporary',
  );

  await expect(
    directory.deletePath('/temporary/1/label.pdf'),
  ).resolves.toBeUndefined();
});
