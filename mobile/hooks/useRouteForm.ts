import type { FieldError, RouteBody } from '@clickweir/contract';
import { fieldErrorsOf } from '@clickweir/contract/light';
import pick from 'lodash/pick';
import {
  get,
  set,
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type Resolver,
  type UseFormReturn,
} from 'react-hook-form';
import type { Failure } from '@/services/api';
import { bodyChecks } from '@/services/tables';

type FormRoute = keyof typeof bodyChecks;
export type ValuesOf<Name extends FormRoute> = Extract<RouteBody<Name>, FieldValues>;

export interface RouteForm<Values extends FieldValues> extends UseFormReturn<Values> {
  /** Puts a 422's errors beside their fields, and any other failure where `FormError` shows it. */
  showFailure: (failure: Failure) => void;
}

/** Errors carry only a code, as their `type`. The fields word it, so that it follows a change of language. */
function resolverFor<Values extends FieldValues>(
  name: FormRoute,
  extraCheck?: (values: Values) => FieldError[],
): Resolver<Values> {
  return (values) => {
    const isValid = bodyChecks[name];
    isValid(values);
    const found = [...(extraCheck?.(values) ?? []), ...fieldErrorsOf(isValid.errors ?? [], 'body')];
    if (found.length === 0) return { values, errors: {} };
    const errors = {};
    for (const { field, code } of found) {
      const isBlank = String(get(values, field) ?? '').trim() === '';
      set(errors, field, { type: isBlank ? 'required' : code });
    }
    return { values: {}, errors };
  };
}

function withFailures<Values extends FieldValues>(form: UseFormReturn<Values>): RouteForm<Values> {
  function showFailure({ code, problem }: Failure): void {
    const onFields = problem?.errors?.filter(({ field }) => get(form.getValues(), field) !== undefined) ?? [];
    for (const error of onFields) form.setError(error.field as Path<Values>, { type: error.code });
    if (onFields.length === 0) form.setError('root.server', { type: code });
  }
  return { ...form, showFailure };
}

/** A form for a route's body, checked by the same schema as on the server. */
export function useRouteForm<Name extends FormRoute>(
  name: Name,
  defaultValues: ValuesOf<Name>,
  extraCheck?: (values: ValuesOf<Name>) => FieldError[],
): RouteForm<ValuesOf<Name>> {
  const form = useForm<ValuesOf<Name>>({
    defaultValues: defaultValues as DefaultValues<ValuesOf<Name>>,
    resolver: resolverFor(name, extraCheck),
  });
  return withFailures(form);
}

interface EditForm<Values extends FieldValues> extends RouteForm<Values> {
  /** The fields that the user has changed. Sending the others would undo what another device did to them. */
  editsOf: (values: Values) => Partial<Values>;
}

/** A form over a saved record. The fields that the user has not touched follow the record as it changes. */
export function useEditForm<Name extends FormRoute>(name: Name, saved: ValuesOf<Name>): EditForm<ValuesOf<Name>> {
  const form = useForm<ValuesOf<Name>>({
    values: saved,
    resetOptions: { keepDirtyValues: true, keepDirty: true },
    resolver: resolverFor(name),
  });
  const { dirtyFields } = form.formState;
  return {
    ...withFailures(form),
    editsOf: (values) => pick(values, Object.keys(dirtyFields)) as Partial<ValuesOf<Name>>,
  };
}
