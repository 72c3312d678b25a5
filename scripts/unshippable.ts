const UNSHIPPED_FOLDER = /^(dev|bench|e2e|acceptance)\//;
const TEST_CODE = /(^|\/)testing\/|\.test\.\w+$/;

/** The sources that are stand-ins or test code. Paths start at the repository's root. */
export function findUnshippable(sources: string[]): string[] {
  return sources
    .filter(source => !source.includes("node_modules/"))
    .filter(source => UNSHIPPED_FOLDER.test(source) || TEST_CODE.test(source));
}
