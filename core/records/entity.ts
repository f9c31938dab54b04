import type { AnyObject, Flags, InferType, Schema } from 'yup';
import type { Instant } from '../time/instant';

export interface SyncedRecord {
  id: string;
  createdAt: Instant;
  updatedAt: Instant;
  deleted: boolean;
}

export type Field<Value = unknown> = Schema<Value, AnyObject, unknown, Flags>;

type Fields = Record<string, Field>;

/** One kind of record. Forms, the device's store and the server all take its rules from here. */
export interface Entity<F extends Fields = Fields, Name = keyof F> {
  /** A field without a default must be there when the record is created. */
  fields: F;
  /** Fields that only make sense as a set. They travel together, and win or lose together. */
  together?: readonly (readonly Name[])[];
  /** Fields that a device can read but not write. */
  serverOnly?: readonly Name[];
  /** Set for settings, of which an account has one. All of their fields have defaults. */
  onlyId?: string;
}

export type FieldsOf<E extends { fields: Fields }> = {
  [Name in keyof E['fields']]: InferType<E['fields'][Name]>;
};

export type RecordFrom<E extends { fields: Fields }> = SyncedRecord & FieldsOf<E>;

export function defineEntity<F extends Fields>(entity: Entity<F>): Entity<F> {
  return entity;
}
