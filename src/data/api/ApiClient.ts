import axios, { type AxiosInstance, type AxiosRequestConfig } from 'axios';

import { REQUEST_TIMEOUT_MS } from '../../constants/timing';
import type {
  FileSystem,
  LocalFile,
  TokenStore,
} from '../../services/DeviceServices';
import { ApiError, NetworkError } from './ApiError';
import type { RefreshTokenRequest, TokenPair } from './generated/types';
import type {
  Method,
  OptionsArgument,
  PathOf,
  ResponseOf,
  TransportOptions,
} from './operationTypes';
import { TokenManager } from './TokenManager';

interface ApiClientOptions {
  apiUrl: string;
  tokenStore: TokenStore;
  fileSystem: FileSystem;
  onSessionExpired(): void;
  onServerUnreachable(): void;
}

interface RequestOptions extends TransportOptions {
  path?: Record<string, string | number>;
  query?: object;
  header?: object;
  body?: unknown;
}

/** Calls the server's operations. Rejects with ApiError or NetworkError. */
export class ApiClient {
  readonly tokenManager: TokenManager;
  private readonly http: AxiosInstance;

  constructor(private readonly options: ApiClientOptions) {
    this.http = axios.create({
      baseURL: options.apiUrl,
      timeout: REQUEST_TIMEOUT_MS,
    });
    this.tokenManager = new TokenManager({
      tokenStore: options.tokenStore,
      onSessionExpired: options.onSessionExpired,
      exchangeRefreshToken: refreshToken => {
        const data: RefreshTokenRequest = { refreshToken };
        return this.sendRequest<TokenPair>({
          method: 'post',
          url: '/auth/refresh',
          data,
        });
      },
    });
  }

  /** The path, its options and the result are type-checked against the OpenAPI document. */
  request<M extends Method, P extends PathOf<M>>(
    method: M,
    pathTemplate: P,
    ...options: OptionsArgument<M, P>
  ): Promise<ResponseOf<M, P>>;
  request(
    method: Method,
    pathTemplate: string,
    options: RequestOptions = {},
  ): Promise<unknown> {
    const { path = {}, query, header, body, ...transportOptions } = options;
    const url = pathTemplate.replace(/\{(\w+)\}/g, (_, name: string) =>
      encodeURIComponent(String(path[name])),
    );
    return this.tokenManager.sendAuthorized(headers =>
      this.sendRequest({
        method,
        url,
        params: query,
        data: body,
        headers: { ...headers, ...header },
        ...transportOptions,
      }),
    );
  }

  /** Downloads `path` to the cache directory. The caller deletes the file. */
  downloadFile(path: string, file: Omit<LocalFile, 'uri'>): Promise<LocalFile> {
    const { apiUrl, fileSystem } = this.options;
    return this.tokenManager.sendAuthorized(async headers => {
      const result = await fileSystem
        .downloadFile({ url: apiUrl + path, headers, ...file })
        .catch(() => {
          throw new NetworkError();
        });
      if (result.status === 'rejected') {
        throw new ApiError(result.httpStatus, result.body);
      }
      return result.file;
    });
  }

  private async sendRequest<Result>(
    config: AxiosRequestConfig,
  ): Promise<Result> {
    try {
      return (await this.http.request<Result>(config)).data;
    } catch (error) {
      if (!axios.isAxiosError(error)) {
        throw error;
      }
      if (error.response) {
        throw new ApiError(error.response.status, error.response.data);
      }
      this.options.onServerUnreachable();
      throw new NetworkError();
    }
  }
}
