import fs from 'node:fs/promises';
import path from 'node:path';
import { PRODUCT_NAME } from '@race-story/core';
import { unlessMissing } from '../files/diskStore';
import { randomId } from '../secrets';

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  send(mail: Mail): Promise<void>;
  /** Removes any copies kept of mail to this address. */
  forget?(to: string): Promise<void>;
}

export function smtpMailer(url: string, from: string): Mailer {
  return {
    async send(mail) {
      const { createTransport } = await import('nodemailer');
      const transport = createTransport({
        url,
        connectionTimeout: 10_000,
        greetingTimeout: 10_000,
        socketTimeout: 20_000,
      });
      await transport.sendMail({ ...mail, from: { name: PRODUCT_NAME, address: from } });
    },
  };
}

/** Local mode: each mail is one file in `folder` and one line on the terminal. */
export function outboxMailer(folder: string, print: (line: string) => void): Mailer {
  return {
    async send({ to, subject, text }) {
      await fs.mkdir(folder, { recursive: true });
      await fs.writeFile(
        path.join(folder, `${Date.now()}-${randomId()}.eml`),
        `To: ${to}\nSubject: ${subject}\n\n${text}\n`,
      );
      print(`Mail to ${to}: ${subject}`);
    },
    async forget(to) {
      for (const name of (await unlessMissing(fs.readdir(folder))) ?? []) {
        const file = path.join(folder, name);
        const mail = await unlessMissing(fs.readFile(file, 'utf8'));
        if (mail?.startsWith(`To: ${to}\n`)) await fs.rm(file, { force: true });
      }
    },
  };
}
