import type { ReactNode } from "react";

export interface ListItemProps {
  id: string | number;
  children: ReactNode;
}

export const ListItem = ({ children }: ListItemProps) => children;
