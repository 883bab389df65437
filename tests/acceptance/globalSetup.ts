import { startTestServer } from '../support/testServer';

export default function setUpServer() {
  return startTestServer(['--no-history']);
}
