export { stopTestServer as default } from '../support/testServer';
