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
