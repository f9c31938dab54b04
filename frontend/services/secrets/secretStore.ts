/** Holds each account's one secret on this device: its Canvas credentials. */
export interface SecretStore {
  get(userId: string): Promise<string | null>;
  set(userId: string, secret: string): Promise<void>;
  remove(userId: string): Promise<void>;
}
