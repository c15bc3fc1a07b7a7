import { type ReactNode, useState } from "react";
import { Dialog } from "./Dialog";
import { Field } from "./Field";

interface Props {
  title: string;
  label: string;
  initial?: string;
  /** Why the name will not do, if it will not. */
  errorOf: (name: string) => string | undefined;
  onSave: (name: string) => void;
  onClose: () => void;
  children?: ReactNode;
}

/** Asks for the name of something new or renamed. */
export function NameDialog({ title, label, initial = "", errorOf, onSave, onClose, children }: Props) {
  const [name, setName] = useState(initial);
  const [hasTried, setHasTried] = useState(false);

  function save() {
    if (errorOf(name)) return setHasTried(true);
    onClose();
    onSave(name.trim());
  }

  return (
    <Dialog title={title} actions={[{ label: "Save", onPress: save }]} onCancel={onClose}>
      <Field
        label={label}
        autoFocus
        value={name}
        error={hasTried ? errorOf(name) : undefined}
        returnKeyType="done"
        onChangeText={setName}
        onSubmitEditing={save}
      />
      {children}
    </Dialog>
  );
}
