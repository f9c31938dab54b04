import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { MailDev, type Servers } from 'maildev';

interface Inbox {
  smtpUrl: string;
  mails: Servers['smtp']['getAllEmails'];
  stop: () => Promise<void>;
}

/** A real SMTP server that delivers nothing. Given a port, it shows its mail there in a browser. */
export async function startInbox(web?: { host: string; port: number }): Promise<Inbox> {
  const mailDirectory = await mkdtemp(join(tmpdir(), 'foredue-inbox-'));
  const maildev = new MailDev({
    ...(web ? { web: web.port, webIp: web.host } : { disableWeb: true }),
    smtp: 0,
    ip: '127.0.0.1',
    silent: true,
    mailDirectory,
  });
  const { smtp } = await maildev.start();

  return {
    smtpUrl: `smtp://127.0.0.1:${smtp.getPort()}?ignoreTLS=true`,
    mails: () => smtp.getAllEmails(),
    async stop() {
      await maildev.stop();
      await rm(mailDirectory, { recursive: true, force: true });
    },
  };
}
