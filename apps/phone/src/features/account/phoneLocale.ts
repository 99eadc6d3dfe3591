import { phoneLocalePreference } from "@stomp/contract/account/preferences";
import type { Session } from "../../data/session";
import type { Unsubscribe } from "../../device/base";
import { languageOfPhone } from "../../i18n/wording";

/** Tells the server the phone's language and time zone, for mails and for counting days. */
export function reportPhoneLocale({ device, preferences }: Session): Unsubscribe {
  return device.foreground.subscribe((isOnScreen) => {
    const phone = device.readLocale();
    const [language, timeZone] = [languageOfPhone(phone), phone.timeZone];
    const reported = preferences.get(phoneLocalePreference);
    if (!isOnScreen || (reported.language === language && reported.timeZone === timeZone)) return;
    preferences.set(phoneLocalePreference, { language, timeZone }).catch(console.error);
  });
}
