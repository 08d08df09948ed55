/** Stops whatever was started, newest first, also when a start fails halfway. */
export function createTeardown() {
  const steps: (() => unknown)[] = [];
  return {
    add(step: () => unknown) {
      steps.unshift(step);
    },
    async run() {
      for (const step of steps.splice(0)) {
        await step();
      }
    },
  };
}

export type Teardown = ReturnType<typeof createTeardown>;
