import type { Context } from '../context';
import type { Feature } from '../feature';
import { calendarAddressRoutes } from '../routes/calendarAddress';

export function calendarAddress(context: Context): Feature {
  return { routes: (api) => calendarAddressRoutes(api, context) };
}
