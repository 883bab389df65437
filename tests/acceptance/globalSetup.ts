import { startTestServer } from '../support/testServer';

export default function setUpServer(): Promise<void> {
  return startTestServer(['--no-seed']);
}
