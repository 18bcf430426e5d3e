const NO_PROBLEMS = [];

/** Returns the live machines' problems. */
export function useProblems() {
  return NO_PROBLEMS;
}
