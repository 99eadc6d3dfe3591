import { createTransport } from "nodemailer";
import * as z from "zod";
import { readVariables, type Environment } from "../settings";

const SMTP_TIMEOUT_MS = 8000;

export type Mail = { to: string; subject: string; text: string };

export interface Mailer {
  send(mail: Mail): Promise<void>;
}

export function createSmtpMailer(environment: Environment): Mailer {
  const { SMTP_URL, MAIL_FROM } = readVariables(environment, {
    SMTP_URL: z.url({ protocol: /^smtps?$/ }),
    MAIL_FROM: z.string(),
  });
  const transport = createTransport({
    url: SMTP_URL,
    // The library would send the password in the clear to a server that offers no STARTTLS.
    requireTLS: new URL(SMTP_URL).password !== "",
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async send(mail) {
      await transport.sendMail({ from: MAIL_FROM, ...mail });
    },
  };
}
