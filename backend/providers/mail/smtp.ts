import { createTransport } from 'nodemailer';
import { SECOND } from '@foredue/core/time/units';
import type { Settings } from '../../settings';

export interface Mail {
  subject: string;
  text: string;
  html: string;
}

// A student is waiting for the answer, and nodemailer's own limits run to minutes.
const PATIENCE = 8 * SECOND;

export async function sendMail(settings: Settings, address: string, mail: Mail): Promise<void> {
  const transport = createTransport({
    url: settings.smtpUrl,
    dnsTimeout: PATIENCE,
    connectionTimeout: PATIENCE,
    greetingTimeout: PATIENCE,
    socketTimeout: PATIENCE,
  });
  try {
    await transport.sendMail({
      ...mail,
      from: settings.mailFrom,
      to: { name: '', address },
      headers: { 'Auto-Submitted': 'auto-generated' },
    });
  } finally {
    transport.close();
  }
}
