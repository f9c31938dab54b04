import { string, type StringSchema } from 'yup';

const PASTED =
  /^(?:(https?|webcals?):\/\/)?([\p{L}\d.-]+|\[[\da-f:]+\])(:\d{1,5})?([/?][^\s#]*)?(?:#\S*)?$/iu;

export function isLoopback(hostname: string): boolean {
  return /^(localhost|127(\.\d+){3}|\[::1\])$/.test(hostname);
}

function readPasted(pasted: string): { origin: string; path: string } | null {
  const [, scheme = '', name = '', port = '', path = ''] = PASTED.exec(pasted) ?? [];
  const hostname = name.toLowerCase().replace(/\.$/, '');
  if (!/[.:]/.test(hostname + port)) return null;
  // Old bookmarks say http://, but a secret only travels in the clear within one machine.
  const isPlain = isLoopback(hostname) && !/s$/i.test(scheme);
  const origin = `${isPlain ? 'http' : 'https'}://${hostname}${port === ':443' ? '' : port}`;
  return { origin, path };
}

function address(keepPath: boolean, missing: string, malformed: string): StringSchema<string> {
  return string()
    .trim()
    .transform((pasted: unknown) => {
      const parts = typeof pasted === 'string' && readPasted(pasted);
      return parts ? parts.origin + (keepPath ? parts.path : '') : pasted;
    })
    .required(missing)
    .max(keepPath ? 2000 : 200, 'That address is too long')
    .test('form', malformed, (value) => !value || readPasted(value) !== null);
}

/** Any page of a school's Canvas, however it was pasted, becomes that Canvas's origin. */
export const canvasAddress = address(
  false,
  'Enter your school’s Canvas address',
  'Enter an address such as school.instructure.com',
);

export const feedAddress = address(
  true,
  'Paste your calendar’s address',
  'Paste the whole address, starting with https:// or webcal://',
);

export function hostOf(address: string): string {
  return address.split(/[/?#]/)[2]?.toLowerCase() ?? '';
}
