import HeartPulse from "lucide-react-native/icons/heart-pulse";
import Trophy from "lucide-react-native/icons/trophy";
import User from "lucide-react-native/icons/user";
import Users from "lucide-react-native/icons/users";

export const CONSENT_ROWS = [
  { name: "publicProfile", icon: User },
  { name: "social", icon: Users },
  { name: "rankingVisible", icon: Trophy },
  { name: "healthSync", icon: HeartPulse },
] as const;
