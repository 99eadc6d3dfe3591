import { ApplicationSheet } from "../../features/credits/ApplicationSheet";
import { ApplicationsScreen } from "../../features/credits/ApplicationsScreen";
import { CreditsScreen } from "../../features/credits/CreditsScreen";
import { EnterCodeSheet } from "../../features/credits/EnterCodeSheet";
import { ApplicationsMenuRow, CreditsMenuRows } from "../../features/credits/MenuRows";
import { creditsNotifications } from "../../features/credits/notifications";
import { PartnerScreen } from "../../features/credits/PartnerScreen";
import { ReferralScreen } from "../../features/credits/ReferralScreen";
import { ReviewSheet } from "../../features/credits/ReviewSheet";
import type { Area } from "./area";

export const credits: Area = {
  screens: {
    Credits: CreditsScreen,
    Referral: ReferralScreen,
    Partner: PartnerScreen,
    PartnerApplications: ApplicationsScreen,
  },
  sheets: {
    EnterReferralCode: EnterCodeSheet,
    PartnerApplication: ApplicationSheet,
    ReviewPartner: ReviewSheet,
  },
  slots: { menuStore: CreditsMenuRows, menuWork: ApplicationsMenuRow },
  notifications: creditsNotifications,
};
