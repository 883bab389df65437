export { baseConfig as default } from '../support/browser/config';
