/** The keychain, in memory. An entry that is an Error can't be read, as when Android has lost its key. */
export const keychain = new Map();

function checked(key) {
  if (!/^[\w.-]+$/.test(key)) throw new Error('Invalid key provided to SecureStore.');
  return key;
}

export async function getItemAsync(key) {
  const entry = keychain.get(checked(key)) ?? null;
  if (entry instanceof Error) throw entry;
  return entry;
}
export const setItemAsync = async (key, text) => void keychain.set(checked(key), text);
export const deleteItemAsync = async (key) => void keychain.delete(checked(key));
