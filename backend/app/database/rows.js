/** Turns a statement's lists of values into rows about twice as quickly as either driver, by giving them all one shape. */

/** `namesOf()` gives the columns' names. It is asked again if their number changes, as when another process adds one. */
export function rowMaker() {
  let shape = { names: [] };
  function rowOf(values, namesOf) {
    if (values.length !== shape.names.length) {
      const names = namesOf();
      // While this example lives, V8 gives its layout to every row that gets the same keys in the same order.
      shape = { names, example: Object.fromEntries(names.map((name) => [name, null])) };
    }
    const row = {};
    for (let at = 0; at < values.length; at += 1) row[shape.names[at]] = values[at];
    return row;
  }
  return (lists, namesOf) => lists.map((values) => rowOf(values, namesOf));
}
