import type { FieldError, FieldErrorCode } from '../field-errors';

/** The part of an ajv error that is read here. */
interface SchemaError {
  keyword: string;
  instancePath: string;
  params: { missingProperty?: string; additionalProperty?: string };
}

const CODE_OF_KEYWORD: Record<string, FieldErrorCode> = {
  required: 'required',
  additionalProperties: 'unknown_field',
  minLength: 'too_short',
  minItems: 'too_short',
  maxLength: 'too_long',
  maxItems: 'too_long',
  minimum: 'too_small',
  maximum: 'too_large',
};

/** The first complaint about each field. One about the value as a whole is filed under `root`. */
export function fieldErrorsOf(errors: readonly SchemaError[], root: string): FieldError[] {
  const codes = new Map<string, FieldErrorCode>();
  for (const { keyword, instancePath, params } of errors) {
    const steps = [...instancePath.split('/'), params.missingProperty ?? params.additionalProperty];
    const field = steps.filter(Boolean).join('.') || root;
    if (!codes.has(field)) codes.set(field, CODE_OF_KEYWORD[keyword] ?? 'invalid');
  }
  return [...codes].map(([field, code]) => ({ field, code }));
}
