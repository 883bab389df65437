import { createAppConfig } from './appConfig';

it.each([
  [undefined, 'http://127.0.0.1:8000'],
  ['', 'http://127.0.0.1:8000'],
  ['https://example.com', 'https://example.com'],
  ['http://192.0.2.1:8000/ ', 'http://192.0.2.1:8000'],
])('converts API_URL %p to %p', (apiUrl, expected) => {
  expect(createAppConfig({ API_URL: apiUrl })).toEqual({ apiUrl: expected });
});
