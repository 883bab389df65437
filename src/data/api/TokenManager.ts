import type { AuthTokens, TokenStore } from '../../services/DeviceServices';
import { hasErrorStatus } from './ApiError';

interface TokenManagerOptions {
  tokenStore: TokenStore;
  exchangeRefreshToken(refreshToken: string): Promise<AuthTokens>;
  onSessionExpired(): void;
}

/** Holds the current tokens, mirrors them to the keychain, and refreshes them. */
export class TokenManager {
  private currentTokens: AuthTokens | null = null;
  private pendingRefresh: Promise<void> | null = null;

  constructor(private readonly options: TokenManagerOptions) {}

  get tokens(): AuthTokens | null {
    return this.currentTokens;
  }

  async loadTokens(): Promise<void> {
    this.currentTokens = await this.options.tokenStore.loadTokens();
  }

  async saveTokens(tokens: AuthTokens): Promise<void> {
    this.currentTokens = tokens;
    await this.options.tokenStore.saveTokens(tokens);
  }

  async clearTokens(): Promise<void> {
    this.currentTokens = null;
    await this.options.tokenStore.clearTokens();
  }

  /** Calls `send` with the Authorization header. After a 401, refreshes and calls it once more. */
  async sendAuthorized<Result>(
    send: (headers: Record<string, string>) => Promise<Result>,
  ): Promise<Result> {
    const sentTokens = this.currentTokens;
    try {
      return await send(this.getHeaders());
    } catch (error) {
      if (!sentTokens || !hasErrorStatus(error, 401)) {
        throw error;
      }
      // If the tokens differ, another request has already refreshed them.
      if (sentTokens === this.currentTokens) {
        await this.refreshTokens();
      }
      return send(this.getHeaders());
    }
  }

  /** Concurrent callers share one request. A network failure rejects and keeps the session. */
  refreshTokens(): Promise<void> {
    this.pendingRefresh ??= this.exchangeTokens().finally(() => {
      this.pendingRefresh = null;
    });
    return this.pendingRefresh;
  }

  private async exchangeTokens(): Promise<void> {
    const previousTokens = this.currentTokens;
    if (!previousTokens) {
      return;
    }
    const tokens = await this.options
      .exchangeRefreshToken(previousTokens.refreshToken)
      .catch((error: unknown) => {
        if (hasErrorStatus(error, 401)) {
          return null;
        }
        throw error;
      });
    if (this.currentTokens !== previousTokens) {
      // The user signed out while the request was in flight.
      return;
    }
    if (tokens) {
      await this.saveTokens(tokens);
    } else {
      await this.clearTokens();
      this.options.onSessionExpired();
    }
  }

  private getHeaders(): Record<string, string> {
    return this.currentTokens
      ? { Authorization: `Bearer ${this.currentTokens.accessToken}` }
      : {};
  }
}
