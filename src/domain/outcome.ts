/** A value, or the reason why there is none. Either property can be read before narrowing. */
export type Outcome<Value, Failure> =
  { ok: true; value: Value; error?: undefined } | { ok: false; error: Failure; value?: undefined };

export function createSuccess<Value>(value: Value): Outcome<Value, never> {
  return { ok: true, value };
}

export function createFailure<const Failure>(error: Failure): Outcome<never, Failure> {
  return { ok: false, error };
}
