import { defineEntity, type RecordFrom } from './entity';
import { webAddress } from './fields';
import { LINK_STATUS_FIELDS, linkStatusFields } from './linkStatus';

export const canvasLinkEntity = defineEntity({
  fields: { baseUrl: webAddress('Canvas address').defined(), ...linkStatusFields },
  serverOnly: ['baseUrl', ...LINK_STATUS_FIELDS],
});

export type CanvasLink = RecordFrom<typeof canvasLinkEntity>;
