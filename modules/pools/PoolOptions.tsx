import { useState } from "react";
import { GlyphButton, RoundButton } from "@/components/ui/Button";
import { Menu, type MenuItem } from "@/components/ui/Menu";
import type { Pool } from "@/services/records/activity";
import { DeletePoolDialog } from "./DeletePoolDialog";
import { RenamePoolDialog } from "./RenamePoolDialog";

interface Props {
  pool: Pool;
  /** For a header. */
  round?: boolean;
  moreItems?: MenuItem[];
  onDeleted?: () => void;
}

/** A pool's options button, with all that it opens. */
export function PoolOptions({ pool, round, moreItems = [], onDeleted }: Props) {
  const [open, setOpen] = useState<"menu" | "rename" | "delete">();
  const close = () => setOpen(undefined);
  const Opener = round ? RoundButton : GlyphButton;
  const items: MenuItem[] = [
    { label: "Rename", icon: "edit-2", onPress: () => setOpen("rename") },
    ...moreItems,
    { label: "Delete pool", icon: "trash-2", destructive: true, onPress: () => setOpen("delete") },
  ];
  return (
    <>
      <Opener label={`Options for ${pool.name}`} icon="more-horizontal" onPress={() => setOpen("menu")} />
      {open === "menu" && <Menu title={pool.name} items={items} onClose={close} />}
      {open === "rename" && <RenamePoolDialog pool={pool} onClose={close} />}
      {open === "delete" && <DeletePoolDialog pool={pool} onDeleted={onDeleted} onClose={close} />}
    </>
  );
}
