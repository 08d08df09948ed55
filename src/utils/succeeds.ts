/** For work whose failure changes what happens next but needs no detail. */
export const succeeds = (work: Promise<unknown>) =>
  work.then(
    () => true,
    () => false,
  );
