const HASH_MULTIPLIER = 31;
const HASH_MODULUS = 1_000_003;

/** Returns the same element of `options` for the same `key` on every device. */
export function selectByHash<Option>(options: readonly [Option, ...Option[]], key: string): Option {
  let hash = 0;
  for (let index = 0; index < key.length; index += 1) {
    hash = (hash * HASH_MULTIPLIER + key.charCodeAt(index)) % HASH_MODULUS;
  }
  return options[hash % options.length] ?? options[0];
}
