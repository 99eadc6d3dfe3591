import { execSync } from "node:child_process";
import { once } from "node:events";
import { serve } from "@hono/node-server";
import { serveStatic } from "@hono/node-server/serve-static";
import { Hono } from "hono";
import { chromium, type BrowserContextOptions, type Page } from "playwright-core";

type DevServer = { serverUrl: string; controlsUrl: string };

/** Serves an exported preview and opens Chromium from PATH on it. */
export async function startPreview(siteFolder: string, { serverUrl, controlsUrl }: DevServer) {
  const pages = new Hono().use(
    serveStatic({ root: siteFolder }),
    serveStatic({ root: siteFolder, path: "index.html" }),
  );
  const site = serve({ fetch: pages.fetch, hostname: "127.0.0.1", port: 0 });
  await once(site, "listening");
  const ports = `serverPort=${new URL(serverUrl).port}&controlsPort=${new URL(controlsUrl).port}`;
  const browser = await chromium.launch({
    executablePath: execSync("command -v chromium").toString().trim(),
  });

  return {
    async openPhone(options: BrowserContextOptions = {}) {
      const page = await browser.newPage({
        viewport: { width: 1100, height: 900 },
        locale: "en-GB",
        colorScheme: "dark",
        ...options,
      });
      const phone = phoneOn(page);
      await page.goto(`http://127.0.0.1:${site.address().port}/?${ports}`);
      return phone;
    },
    async stop() {
      await browser.close();
      site.close();
    },
  };
}

export function phoneOn(page: Page) {
  const screen = page.frameLocator("iframe");
  const errors: Error[] = [];
  page.on("pageerror", (error) => errors.push(error));

  /** The last visible thing with this text or label. */
  const find = (name: string | RegExp) =>
    screen
      .getByText(name, { exact: true })
      .or(screen.getByLabel(name, { exact: true }))
      .and(screen.locator(":not([aria-hidden=true], [aria-hidden=true] *)"))
      .filter({ visible: true })
      .last();

  const phone = {
    page,
    screen,
    errors,
    find,
    see: (name: string | RegExp) => find(name).waitFor(),
    press: (name: string | RegExp) => find(name).click(),
    type: (label: string, text: string) =>
      screen.getByLabel(label, { exact: true }).last().fill(text),
    openTab: (name: string) => screen.getByRole("tab", { name, exact: true }).last().click(),
    screenshot: (path: string) => screen.locator("body").screenshot({ path }),

    async signIn(email: string) {
      await phone.press("Continue with email");
      await phone.type("Email", email);
      await phone.press("Send code");
      const mail = await page.getByText(`To ${email}:`).innerText();
      await phone.type("Six-digit code", mail.match(/\b\d{6}\b/)![0]);
    },
  };
  return phone;
}
