/** Build configuration. The entry point passes it to `App`. */
export interface AppConfig {
  /** Origin of the server, without a trailing slash. Shop links have the same origin. */
  apiUrl: string;
}
