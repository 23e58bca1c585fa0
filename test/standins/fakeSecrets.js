/** Secure storage over `values`, a Map or its equivalent. Fails while `flags.failsSecrets` is set. */
export function createFakeSecrets(flags, values = new Map()) {
  function getValues() {
    if (flags.failsSecrets) throw new Error("Injected secure storage fault: failsSecrets");
    return values;
  }
  return {
    values,
    readSecret: async (name) => JSON.parse(getValues().get(name) ?? null),
    writeSecret: async (name, value) => getValues().set(name, JSON.stringify(value)),
    deleteSecret: async (name) => getValues().delete(name)
  };
}
