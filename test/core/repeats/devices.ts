import { settleRepeats } from '@foredue/core/repeats/settleRepeats';
import { changeFor } from '@foredue/core/sync/edit';
import { merge, overlay } from '@foredue/core/sync/merge';
import { readPayload } from '@foredue/core/sync/readChange';

/** A device's records and queue, which settles its repeats after every write and every pull. */
export class Device {
  records = new Map();
  queue = [];

  constructor(clock, timetable) {
    this.clock = clock;
    this.timetable = timetable;
  }

  all(entity) {
    return [...this.records.values()]
      .filter((row) => row.entity === entity)
      .map((row) => row.record);
  }

  get repeat() {
    return this.all('repeat')[0];
  }

  get shown() {
    return this.all('submission')
      .filter(({ deleted }) => !deleted)
      .sort((a, b) => a.dueAt.localeCompare(b.dueAt));
  }

  get unsettled() {
    const { timetable, clock } = this;
    const [repeats, submissions, steps] = ['repeat', 'submission', 'step'].map((e) => this.all(e));
    return settleRepeats({ repeats, submissions, steps, timetable }, clock);
  }

  write(edits = []) {
    edits.forEach((edit) => this.apply(edit));
    this.unsettled.forEach((edit) => this.apply(edit));
  }

  edit({ id }, fields) {
    this.write([{ entity: 'submission', id, fields }]);
  }

  apply(edit) {
    const current = this.records.get(edit.id)?.record;
    const change = changeFor(edit, current, this.clock.now);
    if (!change) return;
    this.records.set(edit.id, { entity: edit.entity, record: overlay(current, change) });
    this.queue.push(change);
  }

  /** `server` is a map of stamped records, by id. */
  sync(server) {
    for (const change of this.queue.splice(0)) {
      const { entity, entityId } = change;
      const checked = { ...change, payload: readPayload(entity, change.payload) };
      server.set(entityId, { entity, ...merge(server.get(entityId), checked, this.clock.now) });
    }
    this.records = new Map(server);
    this.write();
  }
}
