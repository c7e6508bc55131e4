export type SerialQueue = <Result>(task: () => PromiseLike<Result>) => Promise<Result>

/** Runs tasks one at a time, in order. A rejected task does not affect the next. */
export function createSerialQueue(): SerialQueue {
  let tail: Promise<unknown> = Promise.resolve()
  return task => {
    const result = tail.then(task)
    tail = result.catch(() => undefined)
    return result
  }
}
