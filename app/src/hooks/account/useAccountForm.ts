'use no memo';

import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import type * as z from '@meal-decider/core/z';
import { useRef, useState } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';

import { isRefusal } from '~/utils/failure';

interface AccountFormOptions<Values extends FieldValues> {
  schema: z.ZodMiniType<Values, Values>;
  defaults: DefaultValues<Values>;
  send(values: Values): Promise<unknown>;
  /** The field beside which each of the server's refusals belongs, by its code. */
  fieldOf?: Record<string, Path<Values>>;
}

interface AccountForm<Values extends FieldValues> extends UseFormReturn<Values> {
  submit(): Promise<void>;
  isSending: boolean;
  /** A failure that belongs to no field. */
  failure: unknown;
}

/** A form that is checked by the server's own schema, and keeps its typing when it is refused. */
export function useAccountForm<Values extends FieldValues>({
  schema,
  defaults,
  send,
  fieldOf = {},
}: AccountFormOptions<Values>): AccountForm<Values> {
  const form = useForm<Values>({
    resolver: standardSchemaResolver(schema),
    defaultValues: defaults,
  });
  const [failure, setFailure] = useState<unknown>();
  const isUnderWay = useRef(false);

  async function sendOrExplain(values: Values): Promise<void> {
    try {
      await send(values);
    } catch (error) {
      const field = isRefusal(error) && fieldOf[error.code];
      if (field) form.setError(field, { message: error.message }, { shouldFocus: true });
      else setFailure(error);
    }
  }

  async function submit(): Promise<void> {
    // The button is disabled while it sends, but the keyboard's Enter is not.
    if (isUnderWay.current) return;
    isUnderWay.current = true;
    setFailure(undefined);
    await form.handleSubmit(sendOrExplain)();
    isUnderWay.current = false;
  }

  return { ...form, submit, failure, isSending: form.formState.isSubmitting };
}
