/** Keeps the keyboard from improving an address or a token. */
export const PASTED_TEXT = {
  autoCapitalize: 'none',
  autoComplete: 'off',
  autoCorrect: false,
} as const;
