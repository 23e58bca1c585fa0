const MAX_EXAMPLE_COUNT = 3;

/** Counts what an import leaves out. Each `kind` has a text in components/Import/omissionMessages.js. */
export function createOmissionTally() {
  const omissions = {};

  function addOmission(kind, { example, count = 1 } = {}) {
    if (count === 0) return;
    omissions[kind] ??= { count: 0, examples: [] };
    omissions[kind].count += count;
    const { examples } = omissions[kind];
    if (example && examples.length < MAX_EXAMPLE_COUNT && !examples.includes(example)) {
      examples.push(example);
    }
  }

  return { omissions, addOmission };
}
