import type { Adapters } from '@/services/adapters/types';
import { api } from '@/services/api/client';
import { Credentials, setActiveCredentials } from '@/services/api/credentials';
import { http } from '@/services/api/http';
import { createQueryClient } from '@/services/cache/queryClient';
import { AccountData } from '@/services/session/AccountData';
import { EncryptedStorage } from '@/services/storage/EncryptedStorage';
import { answerConfirmation } from '@/stores/confirmation';
import { useSessionStore } from '@/stores/session';
import { useSyncStore } from '@/stores/sync';
import { hideToast } from '@/stores/toast';
import type { TokenPair } from '@/types/models';
import { Mutex } from '@/utils/mutex';

export const TOKENS_KEY = 'session-tokens';
/** The server deletes a whole practice before it answers. */
const DELETION_TIMEOUT_MS = 60_000;

export interface SignInFields {
  email: string;
  password: string;
}

/** Opens and closes the account's data as the practitioner signs in and out. */
export class SessionManager {
  readonly queryClient = createQueryClient();
  private account: AccountData | null = null;
  /** Outlives an expired session, so that a sign-out racing with the expiry still erases. */
  private accountId: string | null = null;
  private readonly mutex = new Mutex();

  constructor(private readonly adapters: Pick<Adapters, 'secureStorage' | 'cipher'>) {}

  getAccount(): AccountData {
    if (!this.account) throw new Error('getAccount requires a signed-in session');
    return this.account;
  }

  /** The number of writes and drafts that a sign-out would lose. */
  getUnsentCount(): number {
    return this.account?.unsentCount ?? 0;
  }

  /** Opens the stored session, if any. It needs no network. */
  restore(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      try {
        const tokensJson = await this.adapters.secureStorage.getItem(TOKENS_KEY);
        if (tokensJson) await this.openAccount(JSON.parse(tokensJson) as TokenPair, true);
      } finally {
        if (!this.account) useSessionStore.setState({ status: 'signedOut' });
      }
    });
  }

  signIn(fields: SignInFields): Promise<void> {
    return this.authenticate('/auth/login', fields);
  }

  signUp(fields: SignInFields): Promise<void> {
    return this.authenticate('/auth/signup', fields);
  }

  /** Erases the account's tokens, key, cache, drafts and queued writes from the phone. */
  async signOut(): Promise<void> {
    // Local data is erased even when the server cannot revoke the session.
    if (useSyncStore.getState().isServerReachable)
      await Promise.allSettled([api.post('/auth/logout')]);
    await this.endSession();
  }

  /** Deletes the account on the server, then erases it from the phone. */
  async deleteAccount(password: string): Promise<void> {
    await api.delete('/practitioner', { data: { password }, timeout: DELETION_TIMEOUT_MS });
    await this.endSession();
  }

  /** Ends background work and leaves the disk as it is, for when the app unmounts. */
  stop(): Promise<void> {
    return this.mutex.runExclusive(() => {
      this.account?.stop();
      this.clearMemory();
      useSyncStore.setState({ isServerReachable: true });
      useSessionStore.setState(useSessionStore.getInitialState());
      return Promise.resolve();
    });
  }

  private async authenticate(url: string, fields: SignInFields): Promise<void> {
    const { data: tokens } = await http.post<TokenPair>(url, fields);
    await this.mutex.runExclusive(async () => {
      await this.saveTokens(tokens);
      await this.openAccount(tokens, false);
    });
  }

  private saveTokens(tokens: TokenPair): Promise<void> {
    return this.adapters.secureStorage.setItem(TOKENS_KEY, JSON.stringify(tokens));
  }

  private async openAccount(tokens: TokenPair, isRestored: boolean): Promise<void> {
    const credentials = new Credentials({
      tokens,
      saveTokens: (newTokens) => this.saveTokens(newTokens),
      onRevoked: () => void this.expireSession(),
    });
    const storage = await EncryptedStorage.open(this.adapters, tokens.account_id);
    setActiveCredentials(credentials);
    // An answer that arrived between the two sign-ins may have been cached.
    this.queryClient.clear();
    this.account = await AccountData.open(this.queryClient, storage, credentials);
    this.accountId = tokens.account_id;
    useSessionStore.setState({ status: 'signedIn', isRestored, isExpired: false });
  }

  private endSession(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      await this.closeAccount(false);
      await this.eraseAccount();
    });
  }

  /** Unsent writes and drafts stay, encrypted, for this account's next sign-in. */
  private expireSession(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      if (!this.account) return;
      const hasUnsentData = this.account.unsentCount > 0;
      await this.closeAccount(true);
      if (!hasUnsentData) await this.eraseAccount();
    });
  }

  private async closeAccount(isExpired: boolean): Promise<void> {
    const accountClosure = this.account?.close();
    this.clearMemory();
    // Either may name a client, and the sign-in screen would show it.
    hideToast();
    answerConfirmation(false);
    useSessionStore.setState({ status: 'signedOut', isRestored: false, isExpired });
    await Promise.all([accountClosure, this.adapters.secureStorage.deleteItem(TOKENS_KEY)]);
  }

  private async eraseAccount(): Promise<void> {
    if (this.accountId) await EncryptedStorage.erase(this.adapters, this.accountId);
  }

  private clearMemory(): void {
    this.account = null;
    setActiveCredentials(null);
    this.queryClient.clear();
    const { isServerReachable } = useSyncStore.getState();
    useSyncStore.setState({ ...useSyncStore.getInitialState(), isServerReachable });
  }
}
