import { create } from 'zustand';

interface SessionState {
  status: 'loading' | 'signedOut' | 'signedIn';
  /** True when the session was read from storage at start, false after a typed password. */
  isRestored: boolean;
  /** True when the server ended the last session, so that sign-in can say why it is shown. */
  isExpired: boolean;
}

export const useSessionStore = create<SessionState>(() => ({
  status: 'loading',
  isRestored: false,
  isExpired: false,
}));
