import { defineEntity, type RecordFrom } from './entity';
import { webAddress } from './fields';
import { derivedId } from './ids';
import { LINK_STATUS_FIELDS, linkStatusFields } from './linkStatus';

export const CANVAS_LINK_ID = derivedId('canvasLink');

export const canvasLinkEntity = defineEntity({
  fields: { baseUrl: webAddress('Canvas address').defined(), ...linkStatusFields },
  serverOnly: ['baseUrl', ...LINK_STATUS_FIELDS],
});

export type CanvasLink = RecordFrom<typeof canvasLinkEntity>;
