/** A form's values beside the rules of its schema, which know an amount from a day or a name. */

/** Each single value as `{ path, name, rule, value }`, through lists too: `workers.0.hours` is named `hours`. */
export function fieldsOf(rule, value, path = []) {
  if (rule.fields)
    return Object.entries(rule.fields).flatMap(([name, inner]) =>
      fieldsOf(inner, value?.[name], [...path, name]),
    );
  if (rule.innerType)
    return (value ?? []).flatMap((item, index) => fieldsOf(rule.innerType, item, [...path, index]));
  return [{ path: path.join('.'), name: path.at(-1), rule, value }];
}

export const isAmount = ({ rule }) => rule.meta()?.format === 'decimal';
