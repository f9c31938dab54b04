import { setImmediate } from 'node:timers/promises';

const MAX_SHARERS = 50;

/**
 * Lets the requests that arrive in one turn of the event loop share one statement. A round trip
 * costs far more than a row, so the busier the server is, the less each request costs.
 */
export function sharedStatement<Input, Output>(
  run: (inputs: readonly Input[]) => Promise<Output[]>,
): (input: Input) => Promise<Output> {
  let open: { inputs: Input[]; outputs: Promise<Output[]> } | undefined;

  async function runNextTurn(inputs: Input[]): Promise<Output[]> {
    await setImmediate();
    open = undefined;
    return run(inputs);
  }

  return async (input) => {
    if (!open || open.inputs.length === MAX_SHARERS) {
      const inputs: Input[] = [];
      open = { inputs, outputs: runNextTurn(inputs) };
    }
    const position = open.inputs.push(input) - 1;
    return (await open.outputs)[position] as Output;
  };
}
