/** True when assigning `values` to `record` would change nothing. Both must be JSON-serializable. */
export function includesValues<Values extends object>(
  record: Values,
  values: Partial<Values>,
): boolean {
  return JSON.stringify({ ...record, ...values }) === JSON.stringify(record);
}
