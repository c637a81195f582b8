import { getRandomValues } from 'expo-crypto';

/** A version 4 UUID. expo-crypto's `randomUUID` throws on plain http, where this still works. */
export function newId(): string {
  const digits = [...getRandomValues(new Uint8Array(32))].map((byte) => byte % 16);
  digits[12] = 4;
  digits[16] = 8 + (digits[16]! % 4);
  const hex = digits.map((digit) => digit.toString(16)).join('');
  return hex.replace(/(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
}
