// Field names are more than half of a machine list's JSON, so a list of objects with equal fields
// is stored as `{ $fields, $rows }`.

const isPlainObject = (value) => typeof value === 'object' && value !== null && !value.toJSON;

const listFields = (object) => Object.keys(object).filter((field) => object[field] !== undefined);

function mapChildren(value, mapChild) {
  if (Array.isArray(value)) return value.map(mapChild);
  if (!isPlainObject(value)) return value;
  return Object.fromEntries(listFields(value).map((field) => [field, mapChild(value[field])]));
}

function findSharedFields(value) {
  if (!Array.isArray(value) || value.length < 2) return null;
  if (!value.every((item) => isPlainObject(item) && !Array.isArray(item))) return null;
  const fields = listFields(value[0]);
  const hasFields = (item) =>
    listFields(item).length === fields.length && fields.every((field) => item[field] !== undefined);
  return value.every(hasFields) ? fields : null;
}

/**
 * Returns an equivalent of `value` whose JSON is shorter.
 * @param {unknown} value
 * @returns {unknown}
 */
export function packJson(value) {
  const fields = findSharedFields(value);
  if (!fields) return mapChildren(value, packJson);
  const rows = value.map((item) => fields.map((field) => packJson(item[field])));
  return { $fields: fields, $rows: rows };
}

/**
 * Reverses `packJson`. A value that was never packed is returned as a copy.
 * @param {unknown} value
 * @returns {unknown}
 */
export function unpackJson(value) {
  if (!value?.$rows) return mapChildren(value, unpackJson);
  return value.$rows.map((row) =>
    Object.fromEntries(value.$fields.map((field, index) => [field, unpackJson(row[index])])),
  );
}
