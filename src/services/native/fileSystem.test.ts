import { FakeFileOperations } from '../../../tests/support/FakeFileOperations';
import { createFileSystem } from './fileSystem';
import { TemporaryDirectory } from './TemporaryDirectory';

const REQUEST = {
  url: 'https://example.com/labels',
  headers: {},
  fileName: 'label.pdf',
  mimeType: 'application/pdf',
};

/** The fake library writes the body to `path` whatever the status. Without `response`, it stalls. */
function createFixture(response?: { status: number; body: string }) {
  const fs = new FakeFileOperations();

  function startDownload(path: string) {
    let cancel = () => {};
    const task = new Promise((resolve, reject) => {
      cancel = () => reject(new Error('canceled'));
      if (response) {
        fs.contentByPath.set(path, response.body);
        resolve({
          info: () => response,
          json: async () => JSON.parse(fs.readText(path)),
        });
      }
    });
    return Object.assign(task, { cancel });
  }

  const config = jest
    .fn()
    .mockImplementation(({ path }) => ({ fetch: () => startDownload(path) }));
  const fileSystem = createFileSystem(
    { config },
    new TemporaryDirectory(fs, '/temporary'),
  );
  return { fs, fileSystem };
}

afterEach(() => jest.useRealTimers());

it('returns the file URI of a download', async () => {
  const { fileSystem } = createFixture({ status: 200, body: '%PDF' });

  expect(await fileSystem.downloadFile(REQUEST)).toMatchObject({
    status: 'downloaded',
    file: { uri: expect.stringMatching('^file:///temporary/.+/label.pdf$') },
  });
});

it('returns the JSON body of an error response', async () => {
  const { fileSystem } = createFixture({
    status: 404,
    body: '{"code":"not_found"}',
  });

  expect(await fileSystem.downloadFile(REQUEST)).toEqual({
    status: 'rejected',
    httpStatus: 404,
    body: { code: 'not_found' },
  });
});

it('returns no body for an error response that is not JSON', async () => {
  const { fileSystem } = createFixture({ status: 502, body: '<html>' });

  expect(await fileSystem.downloadFile(REQUEST)).toEqual({
    status: 'rejected',
    httpStatus: 502,
    body: null,
  });
});

it('leaves no file after an error response', async () => {
  const { fs, fileSystem } = createFixture({ status: 401, body: '{}' });

  await fileSystem.downloadFile(REQUEST);

  expect(fs.contentByPath.size).toBe(0);
});

it('cancels a download after two minutes', async () => {
  jest.useFakeTimers();
  const { fileSystem } = createFixture();

  const result = fileSystem.downloadFile(REQUEST).catch(error => error);
  await jest.advanceTimersByTimeAsync(120_000);

  expect(await result).toEqual(new Error('canceled'));
});

it('deletes a file by its URI', async () => {
  const { fs, fileSystem } = createFixture();
  await fs.writeFile('/downloads/label.pdf', '%PDF');

  await fileSystem.deleteFile({
    ...REQUEST,
    uri: 'file:///downloads/label.pdf',
  });

  expect(fs.contentByPath.size).toBe(0);
});
