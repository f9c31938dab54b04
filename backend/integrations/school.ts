import type { Context } from '../context';
import type { Feature } from '../feature';

export const school: (context: Context) => Feature = () => ({});
