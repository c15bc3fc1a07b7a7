import { RoundButton } from "@/components/ui/Button";
import { Field, KEEP_TYPING } from "@/components/ui/Field";
import type { QuickAddState } from "./useQuickAdd";

/** Type a name, press enter, type the next. */
export function QuickAdd({ state, autoFocus }: { state: QuickAddState; autoFocus: boolean }) {
  return (
    <Field
      bare
      label="Quick add"
      placeholder="Type a name"
      autoFocus={autoFocus}
      value={state.name}
      error={state.error}
      onChangeText={state.type}
      onSubmitEditing={state.add}
      trailing={<RoundButton kind="gold" label="Add to pool" icon="corner-down-left" onPress={state.add} />}
      {...KEEP_TYPING}
    />
  );
}
