import { expect } from '@playwright/test';

import { INBOX_URL } from './addresses';

const DELIVERY_TIMEOUT_MS = 45_000;

interface Email {
  subject: string;
  text: string;
  html: string;
  to: { address: string }[];
  attachments?: { fileName: string; contentType: string }[];
}

/** The emails received for `address`, oldest first. */
export async function fetchEmails(address: string) {
  const emails: Email[] = await (await fetch(`${INBOX_URL}/email`)).json();
  return emails.filter(({ to }) => to.some((recipient) => recipient.address === address));
}

/** Waits for an email to `address` whose subject matches `subjectPattern`; returns the newest. */
export async function waitForEmail(address: string, subjectPattern = /./) {
  const findEmail = async () =>
    (await fetchEmails(address)).findLast(({ subject }) => subjectPattern.test(subject));
  await expect
    .poll(findEmail, {
      message: `email to ${address} matching ${subjectPattern}`,
      timeout: DELIVERY_TIMEOUT_MS,
    })
    .toBeDefined();
  return (await findEmail())!;
}
