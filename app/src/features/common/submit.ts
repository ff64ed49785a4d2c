import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';

import { isRefusal } from '@app/store';

/** A form's save action. What the server says of a field shows at that field; anything else is thrown, for the form's banner. */
export function submitter<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  save: (values: Output) => Promise<unknown>,
): () => Promise<void> {
  const submit = form.handleSubmit(async values => {
    try {
      await save(values);
    } catch (error) {
      const fields = isRefusal(error)
        ? Object.entries(error.body.fields ?? {})
        : [];
      const known = fields.filter(
        ([name]) => form.getValues(name as Path<Values>) !== undefined,
      );
      for (const [name, message] of known)
        form.setError(name as Path<Values>, { message }, { shouldFocus: true });
      if (!known.length) throw error;
    }
  });
  return () => submit();
}
