import { notFound } from "../../http/errors";
import { rawRoutes } from "../../http/rawRoutes";

/** iOS and Android read these before they let the app use this domain's passkeys. */
export const wellKnownRoutes = rawRoutes()
  .get("/.well-known/apple-app-site-association", (http) => {
    const appId = http.var.context.passkeyApps?.appleAppId;
    if (!appId) throw notFound("file");
    return http.json({ webcredentials: { apps: [appId] } });
  })
  .get("/.well-known/assetlinks.json", (http) => {
    const app = http.var.context.passkeyApps?.android;
    if (!app) throw notFound("file");
    return http.json([
      {
        relation: [
          "delegate_permission/common.handle_all_urls",
          "delegate_permission/common.get_login_creds",
        ],
        target: {
          namespace: "android_app",
          package_name: app.packageName,
          sha256_cert_fingerprints: app.fingerprints,
        },
      },
    ]);
  });
