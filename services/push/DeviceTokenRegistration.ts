import type { NotificationsAdapter } from '@/services/adapters/types';
import { api } from '@/services/api/client';
import type { Schemas } from '@/types/models';
import { Mutex } from '@/utils/mutex';

/** This sign-in's device token on the server, which also deletes it at sign-out. */
export class DeviceTokenRegistration {
  private readonly mutex = new Mutex();
  private deviceToken: Schemas['DeviceTokenResponse'] | null = null;

  constructor(private readonly notifications: NotificationsAdapter) {}

  /** Sends a request only when the system's token differs from the registered one. */
  register(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const { token, platform } = await this.notifications.getPushRegistration();
      if (token === this.deviceToken?.push_token) return;
      const { data } = await api.post<Schemas['DeviceTokenResponse']>('/device-tokens', {
        push_token: token,
        platform,
      });
      this.deviceToken = data;
    });
  }

  unregister(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      if (!this.deviceToken) return;
      const { id } = this.deviceToken;
      // Cleared first: if the response is lost, the next `register` must not be skipped.
      this.deviceToken = null;
      await api.delete(`/device-tokens/${id}`);
    });
  }
}
