/** Runs tasks one after another; a failure reaches only its own caller. */
export function createSerialQueue() {
  let last: Promise<unknown> = Promise.resolve();
  return <Result>(task: () => Promise<Result>) => {
    const result = last.then(task, task);
    last = result;
    return result;
  };
}
