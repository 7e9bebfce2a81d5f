const columnReaders = new Map();

function createColumnReader(column) {
  const property = column.replace(/_json$/, '').replace(/_([a-z])/g, (_, letter) => letter.toUpperCase());
  if (column.endsWith('_json')) return { property, convert: JSON.parse };
  if (/^(is|has)_/.test(column)) return { property, convert: Boolean };
  return { property, convert: (value) => value };
}

/**
 * Converts a result row by the schema's naming convention: properties are camel case, an `is_` or `has_`
 * column is a boolean, and a `_json` column is parsed and loses its suffix.
 */
export function convertRow(row) {
  const result = {};
  for (const column in row) {
    if (!columnReaders.has(column)) columnReaders.set(column, createColumnReader(column));
    const { property, convert } = columnReaders.get(column);
    result[property] = convert(row[column]);
  }
  return result;
}

/** Binds a boolean as 0 or 1, and an array or object as JSON text, which `json_each(?)` can expand. */
export function convertParameter(value) {
  if (value === undefined || value === null) return null;
  if (typeof value === 'boolean') return Number(value);
  return typeof value === 'object' ? JSON.stringify(value) : value;
}
