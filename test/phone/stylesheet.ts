// Metro compiles the Tailwind stylesheet. Jest draws nothing, so it loads this instead.
export {};
