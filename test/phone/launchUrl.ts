/** The URL that expo-linking's native module caches. It outlives a JavaScript reload. */
export const launchUrl = { value: null };
