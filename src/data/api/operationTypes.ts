/** Derives the request and response types of each operation from the generated `paths`. */
import type { AxiosRequestConfig } from 'axios';

import type { paths } from './generated/types';

export type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

export type PathOf<M extends Method> = {
  [P in keyof paths]: paths[P][M] extends { responses: unknown } ? P : never;
}[keyof paths];

type JsonContent<Body> = { content: { 'application/json': Body } };

type ParameterOptions<Operation> = Operation extends {
  parameters: infer Parameters;
}
  ? Parameters
  : never;

type BodyOption<Operation> = Operation extends {
  requestBody: infer RequestBody;
}
  ? { body: RequestBody extends JsonContent<infer Body> ? Body : FormData }
  : { body?: never };

export type TransportOptions = Pick<
  AxiosRequestConfig,
  'onUploadProgress' | 'timeout'
>;

type Options<Operation> = ParameterOptions<Operation> &
  BodyOption<Operation> &
  TransportOptions;

/** The options argument, which is optional if the operation requires nothing. */
export type OptionsArgument<M extends Method, P extends PathOf<M>> =
  object extends Options<paths[P][M]>
    ? [options?: Options<paths[P][M]>]
    : [options: Options<paths[P][M]>];

export type ResponseOf<
  M extends Method,
  P extends PathOf<M>,
> = paths[P][M] extends {
  responses:
    { 200: JsonContent<infer Body> } | { 201: JsonContent<infer Body> };
}
  ? Body
  : void;
