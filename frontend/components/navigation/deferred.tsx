import { useEffect, useState, type ComponentType, type ReactNode } from 'react';
import { useErrorBoundary } from 'react-error-boundary';

const PAUSE_MS = 50;

const loaders: (() => Promise<unknown>)[] = [];

/**
 * A component whose code a browser fetches after the first screen. Unlike `React.lazy`, it renders
 * at once when that has happened, without suspending.
 */
export function deferred<Props extends object>(
  importComponent: () => Promise<{ default: ComponentType<Props> }>,
  placeholder: ReactNode = null,
): ComponentType<Props> {
  let loaded: { default: ComponentType<Props> } | undefined;
  const load = async (): Promise<typeof loaded> => (loaded ??= await importComponent());
  loaders.push(load);

  return function Deferred(props: Props): ReactNode {
    const [module, setModule] = useState(loaded);
    const { showBoundary } = useErrorBoundary();
    useEffect(() => {
      if (!module) load().then(setModule, showBoundary);
    }, [module, showBoundary]);
    return module ? <module.default {...props} /> : placeholder;
  };
}

/** Fetches all deferred code, a piece at a time, so that it is there if the connection goes. */
export async function preloadDeferred(): Promise<void> {
  for (const load of loaders) {
    await new Promise((resolve) => setTimeout(resolve, PAUSE_MS));
    // A failure shows if and when the component is needed.
    await load().catch(() => undefined);
  }
}
