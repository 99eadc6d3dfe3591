import type { Replies } from "@stomp/contract";

export type CreditsRoutes = {
  Credits: undefined;
  Referral: undefined;
  EnterReferralCode: undefined;
  Partner: undefined;
  PartnerApplication: undefined;
  PartnerApplications: undefined;
  ReviewPartner: { application: Replies["credits"]["listApplications"]["items"][number] };
};
