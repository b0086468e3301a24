type InTurn = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Gives a function that runs tasks one at a time, in order. A failed task stops no later one. */
export function takingTurns(): InTurn {
  let last: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = last.then(task);
    last = result.catch(() => undefined);
    return result;
  };
}
