/** Returns `enqueue(task)`, which starts each async task after the previous one has settled. */
export default function createSerialQueue() {
  let lastTask = Promise.resolve();
  return function enqueue(task) {
    const result = lastTask.then(task);
    // The caller receives the rejection through `result`.
    lastTask = result.catch(() => {});
    return result;
  };
}
