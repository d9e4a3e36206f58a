import { Refusal } from '@tryon/contract';
import type { Terminal } from '../context';
import { isLoopback, type Settings } from '../settings';

const TIMEOUT_MS = 10_000;

export interface Mailer {
  sendSignInCode(email: string, code: string, validMinutes: number): Promise<void>;
}

export async function createMailer({ SMTP_URL, MAIL_FROM, PUBLIC_URL }: Settings, terminal: Terminal): Promise<Mailer> {
  if (!SMTP_URL)
    return { sendSignInCode: async (email, code) => terminal.write(`Sign-in code for ${email}: ${code}\n`) };

  const { createTransport } = await import('nodemailer');
  const transport = createTransport({
    url: SMTP_URL,
    requireTLS: !isLoopback(new URL(SMTP_URL).hostname),
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });
  const from = MAIL_FROM ?? `Ai Clothes Try On <no-reply@${PUBLIC_URL ? new URL(PUBLIC_URL).hostname : 'localhost'}>`;
  return {
    async sendSignInCode(to, code, validMinutes) {
      const subject = `${code} is your Ai Clothes Try On code`;
      const text = `Your sign-in code is ${code}.\n\nIt works once, for ${validMinutes} minutes. If you did not ask for it, ignore this message.\n`;
      await transport.sendMail({ from, to, subject, text }).catch((cause: unknown) => {
        throw new Refusal('unavailable', 'The code could not be mailed. Try again in a moment.', { cause });
      });
    },
  };
}
