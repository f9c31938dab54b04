import type { Context } from '../context';
import { calendarAddressRoutes } from '../routes/calendarAddress';
import type { Feature } from './feature';

export function calendarAddress(context: Context): Feature {
  return { routes: (api) => calendarAddressRoutes(api, context) };
}
