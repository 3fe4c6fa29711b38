import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { expect } from '@playwright/test';

import { MAIL_DIRECTORY } from './environment';

const DELIVERY_TIMEOUT_MS = 45_000;

export interface Mail {
  recipient: string;
  subject: string;
  text: string;
}

/** Returns what the SMTP sink has received for `recipient`, oldest first. */
export function readMail(recipient: string): Mail[] {
  return readdirSync(MAIL_DIRECTORY)
    .filter((fileName) => fileName.endsWith('.json'))
    .sort()
    .map((fileName): Mail => JSON.parse(readFileSync(path.join(MAIL_DIRECTORY, fileName), 'utf8')))
    .filter((mail) => mail.recipient === recipient);
}

/** Waits for the worker to deliver a message whose subject matches, and returns the latest one. */
export async function waitForMail(recipient: string, subject = /./): Promise<Mail> {
  const findMail = () => readMail(recipient).findLast((mail) => subject.test(mail.subject));
  await expect
    .poll(findMail, { message: `mail to ${recipient}: ${subject}`, timeout: DELIVERY_TIMEOUT_MS })
    .toBeDefined();
  return findMail()!;
}
