import { AccountMenuRows, ProfileCard } from "../../features/account/menuParts";
import { reportPhoneLocale } from "../../features/account/phoneLocale";
import { ProfileSheet } from "../../features/account/ProfileSheet";
import { SettingsScreen } from "../../features/account/SettingsScreen";
import { SuspensionNotice } from "../../features/account/SuspensionNotice";
import { AddZoneScreen } from "../../features/privacy/AddZoneScreen";
import { AsOthersSeeScreen } from "../../features/privacy/AsOthersSeeScreen";
import { DeleteAccountScreen } from "../../features/privacy/DeleteAccountScreen";
import { PrivacyScreen } from "../../features/privacy/PrivacyScreen";
import { ZonesScreen } from "../../features/privacy/ZonesScreen";
import type { Area } from "./area";

export const account: Area = {
  start: reportPhoneLocale,
  screens: {
    Settings: SettingsScreen,
    Privacy: PrivacyScreen,
    PrivateZones: ZonesScreen,
    AddZone: AddZoneScreen,
    AsOthersSee: AsOthersSeeScreen,
    DeleteAccount: DeleteAccountScreen,
  },
  sheets: { EditProfile: ProfileSheet },
  slots: { menuProfile: ProfileCard, menuAccount: AccountMenuRows, homeNotices: SuspensionNotice },
};
