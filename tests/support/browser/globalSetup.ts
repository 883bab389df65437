import { startTestServer, stopTestServer } from '../testServer';

export default async function setUpServer() {
  await startTestServer();
  return stopTestServer;
}
