import Ellipsis from "lucide-react-native/icons/ellipsis";
import { useState } from "react";
import { BottomSheet } from "../../ui/BottomSheet";
import { IconButton } from "../../ui/Button";
import type { IconSource } from "../../ui/Icon";
import { ListRow } from "../../ui/ListRow";

export type MenuItem = {
  title: string;
  icon: IconSource;
  isDestructive?: boolean;
  onPress(): void;
};

type MenuProps = { title: string; items: MenuItem[] };

export function MenuSheet({ title, items, onClose }: MenuProps & { onClose(): void }) {
  function choose(item: MenuItem): void {
    onClose();
    item.onPress();
  }
  return (
    <BottomSheet title={title} onClose={onClose}>
      {items.map((item) => (
        <ListRow key={item.title} {...item} trailing={false} onPress={() => choose(item)} />
      ))}
    </BottomSheet>
  );
}

export function MenuButton({ isPlain, ...menu }: MenuProps & { isPlain?: boolean }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon={Ellipsis}
        label={menu.title}
        variant={isPlain ? "plain" : "secondary"}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <MenuSheet {...menu} onClose={() => setIsOpen(false)} />}
    </>
  );
}
