import type { Page } from '@playwright/test';
import jsQR from 'jsqr';
import moment from 'moment-timezone';
import { PNG } from 'pngjs';

import { PRACTICE_TIMEZONE } from './dates';
import { publicApi, type Practice } from './practice';

/** The free times on the public page. */
export function getSlots(page: Page) {
  return page.getByRole('radio', { name: /^\d\d:\d\d$/ });
}

/** The `HH:MM` starts that the public API offers on `date` for the practice's first service. */
export async function fetchSlotTimes({ practitioner, service }: Practice, date: string) {
  const params = { service: service.id, date };
  const { data } = await publicApi.get(`/public/${practitioner.slug}/slots`, { params });
  return data.slots.map((slot: string) => moment.tz(slot, PRACTICE_TIMEZONE).format('HH:mm'));
}

export function decodeQrCode(pngBytes: Buffer) {
  const { data, width, height } = PNG.sync.read(pngBytes);
  return jsQR(new Uint8ClampedArray(data), width, height)?.data;
}

export function clickButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).click();
}
