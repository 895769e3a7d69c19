import { expect } from '@playwright/test';
import axios from 'axios';

import { INBOX_URL } from './environment';

interface Mail {
  subject: string;
  text: string;
  html: string;
}

/** Returns the mails to `recipient`, newest first. */
export async function listMails(recipient: string): Promise<Mail[]> {
  return (await axios.get<Mail[]>(`${INBOX_URL}/mails`, { params: { recipient } })).data;
}

/** Waits for the `count`th mail to `recipient`, and returns it with its first link. */
export async function waitForMail(recipient: string, count = 1): Promise<Mail & { link: string }> {
  await expect
    .poll(async () => (await listMails(recipient)).length, { timeout: 30_000 })
    .toBeGreaterThanOrEqual(count);
  const mail = (await listMails(recipient)).at(-count)!;
  return { ...mail, link: /https?:\/\/\S+/.exec(mail.text)?.[0] ?? '' };
}
