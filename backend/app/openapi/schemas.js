/** Turns the description of a yup rule into JSON Schema. The rules carry their keywords in `meta`. */

export function jsonSchemaOf({ type, meta, fields, innerType, nullable, default: fallback }) {
  const schema = { type, ...meta };
  if (fields) {
    const entries = Object.entries(fields);
    schema.properties = Object.fromEntries(entries.map(([name, field]) => [name, jsonSchemaOf(field)]));
    const required = entries.filter(([, field]) => isRequired(field)).map(([name]) => name);
    if (required.length > 0) schema.required = required;
  } else if (fallback !== undefined) {
    schema.default = fallback;
  }
  if (innerType) schema.items = jsonSchemaOf(innerType);
  if (nullable) {
    schema.type = [schema.type, 'null'];
    if (schema.enum) schema.enum = [...schema.enum, null];
  }
  return schema;
}

export const isRequired = (field) => !field.optional && field.default === undefined;

/** The fields of a declaration as they are answered. `x-seen-by` says which of them a field worker gets. */
export function recordSchemaOf({ fields, seenByWorkers, seenByAuthor }) {
  const seenBy = (name) =>
    (seenByWorkers.includes(name) && 'everyone') || (seenByAuthor.includes(name) && 'author');
  const entries = Object.entries(fields).map(([name, field]) => [
    name,
    { ...answerSchemaOf(field), 'x-seen-by': seenBy(name) || undefined },
  ]);
  return { type: 'object', properties: Object.fromEntries(entries) };
}

/** Limits and defaults are for requests, so an answer's field has only its type. */
export function answerSchemaOf(field) {
  if (field.item) return { type: 'array', items: answerSchemaOf(field.item) };
  if (field.variants) return { oneOf: Object.values(field.variants).map(answerSchemaOf) };
  if (field.fields && field.name) return { $ref: `#/components/schemas/${field.name}` };
  if (field.fields)
    return { ...recordSchemaOf(field), type: field.isOptional ? ['object', 'null'] : 'object' };
  if (!field.rule) return {};
  const { type, format, enum: values } = jsonSchemaOf(field.rule.describe());
  return { type, format, enum: values };
}
