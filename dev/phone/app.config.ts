import "tsx/cjs";
import config from "../../apps/phone/app.config";

// This project only serves a bundle to a development build of the app, which has the native parts.
const { name, slug, scheme, platforms, extra } = config;
export default { name, slug, scheme, platforms, extra };
