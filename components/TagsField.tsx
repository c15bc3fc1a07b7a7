import { useEffect, useRef, useState } from "react";
import type { TextInputInstance } from "react-native";
import { RoundButton } from "@/components/ui/Button";
import { Chip } from "@/components/ui/Chip";
import { Field, KEEP_TYPING } from "@/components/ui/Field";
import { Inline } from "@/components/ui/Stack";
import { useData } from "@/hooks/useData";
import { addTypedTags, checkTags, suggestedTags, withoutLastTag } from "@/services/activities/tags";
import { toggled } from "@/services/utils/lists";

/** The state of a TagsField. `addTyped` gives the tags with the typed ones, or shows why it cannot. */
export function useTypedTags(tags: string[], onChange: (tags: string[]) => void) {
  const [typed, setTyped] = useState<{ text: string; error?: string }>({ text: "" });

  function accept({ tags: accepted, error }: ReturnType<typeof checkTags>, textLeft = "") {
    if (accepted) onChange(accepted);
    setTyped(error ? { ...typed, error } : { text: textLeft });
    return accepted;
  }

  return {
    tags,
    typed,
    type: (text: string) => setTyped({ text }),
    addTyped: () => accept(addTypedTags(tags, typed.text)),
    addSuggested: (tag: string) => accept(checkTags([...tags, tag]), withoutLastTag(typed.text)),
    remove: (tag: string) => onChange(toggled(tags, tag)),
  };
}

/** A field for tags, over chips for those chosen and for those in use elsewhere. */
export function TagsField({ label, state }: { label: string; state: ReturnType<typeof useTypedTags> }) {
  const { activities } = useData("activities");
  const { tags, typed } = state;
  const suggested = suggestedTags(activities, tags, typed.text);
  const field = useRef<TextInputInstance>(null);

  // Save may be pressed while the field is scrolled out of sight.
  useEffect(() => {
    if (typed.error) field.current?.focus();
  }, [typed]);

  return (
    <>
      <Field
        ref={field}
        label={label}
        placeholder="quick, outdoors"
        autoCapitalize="none"
        value={typed.text}
        error={typed.error}
        onChangeText={state.type}
        onSubmitEditing={state.addTyped}
        trailing={<RoundButton label="Add tag" icon="plus" onPress={state.addTyped} />}
        {...KEEP_TYPING}
      />
      {tags.length + suggested.length > 0 && (
        <Inline wrap>
          {tags.map((tag, at) => (
            <Chip
              key={at}
              chosen
              label={tag}
              name={`Remove tag ${tag}`}
              icon="x"
              onPress={() => state.remove(tag)}
            />
          ))}
          {suggested.map((tag) => (
            <Chip
              key={tag}
              label={tag}
              name={`Add tag ${tag}`}
              icon="plus"
              onPress={() => state.addSuggested(tag)}
            />
          ))}
        </Inline>
      )}
    </>
  );
}
