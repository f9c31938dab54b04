import { dateFormat } from './dateFormats';

const formatNumerically = dateFormat({ day: 'numeric', month: 'numeric', numberingSystem: 'latn' });

/** Whether the device writes 3 April as 3/4. */
export function writesDayFirst(): boolean {
  return /3.*4/.test(formatNumerically('2000-04-03'));
}
