import type { Context } from '../context';
import type { Feature } from '../feature';

export const calendarAddress: (context: Context) => Feature = () => ({});
