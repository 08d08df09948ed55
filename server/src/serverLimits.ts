export const DEFAULT_LIMITS = {
  /** For one install, in one process. */
  asksPerMinute: 20,
  maxAsksInFlight: 1_200,
  /** Upload and model together; short of the app's 60 s, so that it hears why. */
  askTimeoutMs: 55_000,
};

export type ServerLimits = typeof DEFAULT_LIMITS;

/** Mobile carriers put many phones behind one address. */
export const INSTALLS_PER_ADDRESS = 30;
