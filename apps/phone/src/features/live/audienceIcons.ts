import type { Audience } from "@stomp/contract/live/schemas";
import Calendar from "lucide-react-native/icons/calendar";
import Trophy from "lucide-react-native/icons/trophy";
import Users from "lucide-react-native/icons/users";
import type { IconSource } from "../../ui/Icon";

export const AUDIENCE_ICONS: Record<Audience["kind"], IconSource> = {
  friends: Users,
  event: Calendar,
  championship: Trophy,
};
