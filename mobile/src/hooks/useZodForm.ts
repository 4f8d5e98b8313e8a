import { zodResolver } from '@hookform/resolvers/zod';
import { type DefaultValues, type FieldValues, type Path, useForm } from 'react-hook-form';
import type { z } from 'zod';
import type { ApiError } from '@/services/http';
import { toast } from '@/shared/toast';

export function useZodForm<Values extends FieldValues, Result extends FieldValues>(
  schema: z.ZodType<Result, Values>,
  defaultValues: DefaultValues<NoInfer<Values>>,
) {
  const form = useForm<Values, unknown, Result>({ resolver: zodResolver(schema), defaultValues });

  /** Puts the server's refusal beside its field. `renamed` maps the API's field names to the form's. */
  const showError = ({ message, fields }: ApiError, renamed: Record<string, Path<Values>> = {}) => {
    const [apiName = ''] = Object.keys(fields ?? {})[0]?.split('.') ?? [];
    const name = renamed[apiName] ?? apiName;
    if (name in form.getValues()) {
      form.setError(
        name as Path<Values>,
        { message: Object.values(fields ?? {})[0] },
        { shouldFocus: true },
      );
    } else {
      toast.error(message);
    }
  };

  /** A press handler that checks the form, then hands on its clean values. */
  const submit = (onValid: (values: Result) => unknown) => () => void form.handleSubmit(onValid)();

  return { ...form, showError, submit };
}
