import { once } from "node:events";
import type { AddressInfo } from "node:net";
import { buffer } from "node:stream/consumers";
import type { Mail } from "@stomp/server/services/mailer";
import PostalMime from "postal-mime";
import { SMTPServer } from "smtp-server";

export type Mailbox = { smtpUrl: string; mails: Mail[]; close(): Promise<void> };

/** An SMTP server on loopback that keeps what it is sent, the newest first. */
export async function startMailbox(onMail?: (mail: Mail) => void): Promise<Mailbox> {
  const mails: Mail[] = [];
  const smtp = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    async onData(stream, { envelope }, done) {
      const { subject = "", text = "" } = await PostalMime.parse(await buffer(stream));
      const mail = { to: envelope.rcptTo[0]?.address ?? "", subject, text };
      mails.unshift(mail);
      onMail?.(mail);
      done();
    },
  });
  await once(smtp.listen(0, "127.0.0.1"), "listening");
  const { port } = smtp.server.address() as AddressInfo;
  return {
    smtpUrl: `smtp://127.0.0.1:${port}`,
    mails,
    close: () => new Promise((resolve) => smtp.close(resolve)),
  };
}
