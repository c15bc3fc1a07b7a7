import { zodResolver } from "@hookform/resolvers/zod";
import { useRef, useState } from "react";
import {
  type DefaultValues,
  type FieldValues,
  type Path,
  type Resolver,
  useForm,
  useWatch,
} from "react-hook-form";
import type { z } from "zod/mini";

/** A form for a record, checked by the record's own schema. */
export function useRecordForm<T extends FieldValues>(schema: z.ZodMiniType<T, FieldValues>, open: () => T) {
  const [opening] = useState(open);
  const { control, formState, setValue, handleSubmit } = useForm<T>({
    defaultValues: opening as DefaultValues<T>,
    resolver: zodResolver(schema) as Resolver<T>,
  });
  const values = useWatch({ control }) as T;
  const { isDirty, isSubmitted } = formState;
  const saved = useRef(false);

  return {
    control,
    opening,
    values,
    edited: isDirty,
    isSaved: () => saved.current,
    set(edits: Partial<T>) {
      for (const [key, value] of Object.entries(edits)) {
        setValue(key as Path<T>, value, { shouldDirty: true, shouldValidate: isSubmitted });
      }
    },
    /** Calls `save` if the values are valid, and only once however often it is pressed. */
    submit: (save: (values: T) => void) =>
      void handleSubmit((valid) => {
        if (saved.current) return;
        saved.current = true;
        save(valid);
      })(),
  };
}
