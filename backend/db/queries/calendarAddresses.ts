import { eq } from 'drizzle-orm';
import type { Queryable } from '../database';
import { calendarAddresses } from '../schema/calendarAddresses';

type Address = typeof calendarAddresses.$inferSelect;

export async function findAddress(
  db: Queryable,
  by: 'userId' | 'tokenHash',
  value: string,
): Promise<Address | undefined> {
  const [address] = await db
    .select()
    .from(calendarAddresses)
    .where(eq(calendarAddresses[by], value));
  return address;
}

/** An address that the user has already stays. */
export async function insertAddress(db: Queryable, address: Address): Promise<void> {
  await db.insert(calendarAddresses).values(address).onConflictDoNothing();
}

export async function deleteAddress(db: Queryable, userId: string): Promise<void> {
  await db.delete(calendarAddresses).where(eq(calendarAddresses.userId, userId));
}
