import { once } from "node:events";
import type { AddressInfo } from "node:net";
import { SMTPServer, type SMTPServerOptions } from "smtp-server";
import { expect, onTestFinished, test } from "vitest";
import { createSmtpMailer } from "./mailer";

const MAIL = { to: "riverloop@example.com", subject: "Code", text: "123456" };

async function startMailServer(options: SMTPServerOptions) {
  const logins: object[] = [];
  const smtp = new SMTPServer({
    ...options,
    allowInsecureAuth: true,
    disableReverseLookup: true,
    onAuth({ username, password }, { secure }, done) {
      logins.push({ password, secure });
      done(null, { user: username });
    },
  });
  await once(smtp.listen(0, "127.0.0.1"), "listening");
  onTestFinished(() => smtp.close());

  const { port } = smtp.server.address() as AddressInfo;
  const scheme = options.secure ? "smtps" : "smtp";
  // The test server's certificate is its own.
  const SMTP_URL = `${scheme}://stomp:p%40ss@127.0.0.1:${port}?tls.rejectUnauthorized=false`;
  return { logins, mailer: createSmtpMailer({ SMTP_URL, MAIL_FROM: "stomp@example.com" }) };
}

test.each([
  ["TLS", { secure: true }],
  ["STARTTLS", { secure: false }],
])("mail is sent with a login over %s", async (_, options) => {
  const { mailer, logins } = await startMailServer(options);

  await mailer.send(MAIL);

  expect(logins).toEqual([{ password: "p@ss", secure: true }]);
});

test("a server that offers no encryption is not given the password", async () => {
  const { mailer, logins } = await startMailServer({ disabledCommands: ["STARTTLS"] });

  await expect(mailer.send(MAIL)).rejects.toThrow("STARTTLS");
  expect(logins).toEqual([]);
});
