import ShoppingBag from "lucide-react-native/icons/shopping-bag";
import { Icon } from "../../ui/Icon";
import { Column } from "../../ui/layout";
import { Photo } from "../../ui/Photo";
import { useTheme } from "../../ui/theme";

const FRAMES = {
  thumbnail: { width: 56, height: 56, borderRadius: 12 },
  full: { width: "100%", aspectRatio: 1, borderRadius: 0 },
} as const;

/** A square, also for a product that has no photo. */
export function ProductPhoto({
  id,
  size = "thumbnail",
}: {
  id?: string | null;
  size?: keyof typeof FRAMES;
}) {
  const backgroundColor = useTheme().colours.line;
  if (id) return <Photo id={id} size={size} style={FRAMES[size]} />;
  return (
    <Column align="center" justify="center" style={[FRAMES[size], { backgroundColor }]}>
      <Icon icon={ShoppingBag} colour="muted" size={24} />
    </Column>
  );
}
