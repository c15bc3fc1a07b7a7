import type { ReactNode } from "react";

export interface ListItemProps {
  id: string | number;
  children: ReactNode;
}

/** A phone reuses every row as it is. Only the web twin has work to do. */
export const ListItem = ({ children }: ListItemProps) => children;
