import type * as DeferredModule from '@/components/booking/deferredModule';

export function loadDeferredModule(): Promise<typeof DeferredModule> {
  return import('@/components/booking/deferredModule');
}
