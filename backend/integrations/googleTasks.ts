import type { Context } from '../context';
import type { Feature } from '../feature';

export const googleTasks: (context: Context) => Feature = () => ({});
