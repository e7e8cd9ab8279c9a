import { ApiError, http } from '@/services/api/http';
import type { TokenPair } from '@/types/models';

interface CredentialsOptions {
  tokens: TokenPair;
  saveTokens: (tokens: TokenPair) => Promise<void>;
  /** Called when the server refuses the refresh token. */
  onRevoked: () => void;
}

/** The tokens of one sign-in. */
export class Credentials {
  private tokens: TokenPair;
  private refreshPromise: Promise<void> | null = null;

  constructor(private readonly options: CredentialsOptions) {
    this.tokens = options.tokens;
  }

  get authorizationHeader(): string {
    return `Bearer ${this.tokens.access_token}`;
  }

  /** Replaces the tokens after a 401 on `rejectedHeader`. Concurrent callers share one request. */
  async refreshTokens(rejectedHeader: unknown): Promise<void> {
    if (rejectedHeader !== this.authorizationHeader) return;
    this.refreshPromise ??= this.requestTokens().finally(() => {
      this.refreshPromise = null;
    });
    await this.refreshPromise;
  }

  private async requestTokens(): Promise<void> {
    try {
      const { data } = await http.post<TokenPair>('/auth/refresh', {
        refresh_token: this.tokens.refresh_token,
      });
      if (activeCredentials !== this) return;
      // The first use of the new pair revokes the old one, so it is stored before any use.
      await this.options.saveTokens(data);
      this.tokens = data;
    } catch (error) {
      const isRevoked = error instanceof ApiError && error.status === 401;
      if (isRevoked && activeCredentials === this) this.options.onRevoked();
      throw error;
    }
  }
}

let activeCredentials: Credentials | null = null;

export function getActiveCredentials(): Credentials | null {
  return activeCredentials;
}

export function setActiveCredentials(credentials: Credentials | null): void {
  activeCredentials = credentials;
}
