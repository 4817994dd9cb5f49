/** Returns `json` parsed with the zod `schema`, or undefined. A parse error would quote the text. */
export function parseJson(schema, json) {
  try {
    return schema.parse(JSON.parse(json));
  } catch {
    return undefined;
  }
}
