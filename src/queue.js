/** Returns a function that runs async jobs one at a time, in the order given. */
export const createQueue = () => {
  let last = Promise.resolve();
  return (job) => {
    const result = last.then(job);
    last = result.catch(() => {});
    return result;
  };
};
