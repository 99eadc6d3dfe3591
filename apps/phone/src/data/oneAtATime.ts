export type InTurn = <Result>(work: () => Promise<Result>) => Promise<Result>;

/** Each piece of work starts when the one before has ended, however it ended. */
export function oneAtATime(): InTurn {
  let last: Promise<unknown> = Promise.resolve();
  return (work) => {
    const result = last.then(work);
    last = result.catch(() => {});
    return result;
  };
}
