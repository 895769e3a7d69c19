/**
 * The `default` branch of a switch over a union that the server can extend. It fails the type check
 * while a generated variant has no case, and returns `fallback` for a variant newer than the app.
 */
export function handleNewerVariant<Result>(_variant: never, fallback: Result): Result {
  return fallback;
}
