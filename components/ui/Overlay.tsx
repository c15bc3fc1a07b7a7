import { type ReactNode, useId, useLayoutEffect } from "react";
import { create } from "zustand";
import { useVisible } from "@/hooks/useData";
import { dismissKeyboard } from "./keyboard";

export interface Layer {
  label: string;
  onClose: () => void;
  children: ReactNode;
}

/** The open sheets and dialogs, lowest first. */
export const useLayers = create<ReadonlyMap<string, Layer>>(() => new Map());

export const useHasOverlay = () => useLayers((layers) => layers.size > 0);

function setLayer(id: string, layer?: Layer) {
  const layers = new Map(useLayers.getState());
  if (layer) layers.set(id, layer);
  else layers.delete(id);
  useLayers.setState(layers, true);
}

/**
 * Shows its children over the whole app, through OverlayHost. A native Modal would not do: iOS drops one that opens
 * as another closes, and nothing of the app, such as the undo bar, can be drawn above it.
 */
export function Overlay(layer: Layer) {
  const id = useId();
  const visible = useVisible();
  useLayoutEffect(() => dismissKeyboard(), []);
  useLayoutEffect(() => setLayer(id, visible ? layer : undefined), [id, layer, visible]);
  useLayoutEffect(() => () => setLayer(id), [id]);
  return null;
}
