/**
 * Stores a text of any length as consecutive values, because Android cannot read a value of 2 MB.
 * An interrupted write or removal leaves a prefix of one text, and never a mix of two.
 */
import type { StorageAdapter } from '../../device/types';

/** In UTF-16 code units, each of which takes at most 3 bytes. */
const CHUNK_LENGTH = 500_000;
const ENDS_IN_HIGH_SURROGATE = /[\ud800-\udbff]$/;

function getChunkKey(key: string, index: number): string {
  return index === 0 ? key : `chunk${index}:${key}`;
}

/** Every chunk but the last has at least `CHUNK_LENGTH` code units, and none splits a character. */
function splitText(text: string): string[] {
  if (text.length <= CHUNK_LENGTH) return [text];
  const isWithinCharacter = ENDS_IN_HIGH_SURROGATE.test(text.charAt(CHUNK_LENGTH - 1));
  const length = CHUNK_LENGTH + Number(isWithinCharacter);
  return [text.slice(0, length), ...splitText(text.slice(length))];
}

export async function readText(storage: StorageAdapter, key: string): Promise<string> {
  const chunks: string[] = [];
  let chunk: string;
  do {
    chunk = (await storage.getItem(getChunkKey(key, chunks.length))) ?? '';
    chunks.push(chunk);
  } while (chunk.length >= CHUNK_LENGTH);
  return chunks.join('');
}

/** Keeps the first chunk of `storedText`, which is the value of `key` itself. */
async function removeLaterChunks(
  storage: StorageAdapter,
  key: string,
  storedText: string,
): Promise<void> {
  for (let index = splitText(storedText).length - 1; index > 0; index -= 1) {
    await storage.removeItem(getChunkKey(key, index));
  }
}

export async function replaceText(
  storage: StorageAdapter,
  key: string,
  storedText: string,
  text: string,
): Promise<void> {
  await removeLaterChunks(storage, key, storedText);
  for (const [index, chunk] of splitText(text).entries()) {
    await storage.setItem(getChunkKey(key, index), chunk);
  }
}

export async function removeText(
  storage: StorageAdapter,
  key: string,
  storedText: string,
): Promise<void> {
  await removeLaterChunks(storage, key, storedText);
  await storage.removeItem(key);
}
