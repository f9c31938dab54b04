import { v5 } from 'uuid';

// Changing this would give every generated record a new id, and so double it.
const NAMESPACE = '6f0d7c1e-3b52-4a8e-9d47-f04ed0e5a1c3';

/** The same parts give the same id on every device and server, so nothing is generated twice. */
export function derivedId(...parts: readonly string[]): string {
  return v5(JSON.stringify(parts), NAMESPACE);
}
