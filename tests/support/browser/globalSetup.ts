import { startTestServer, stopTestServer } from '../testServer';

export default async function setUpServer(): Promise<() => void> {
  await startTestServer();
  return stopTestServer;
}
