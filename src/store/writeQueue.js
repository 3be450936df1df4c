/** Returns a function that runs asynchronous tasks one at a time, in the order of the calls. */
export function createWriteQueue() {
  let lastTask = Promise.resolve();

  return function enqueue(task) {
    const result = lastTask.then(task);
    // The caller receives the rejection through `result`; the queue continues with the next task.
    lastTask = result.catch(() => {});
    return result;
  };
}
