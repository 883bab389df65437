export { startTestServer as default } from '../support/testServer';
