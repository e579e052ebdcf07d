/** Whether one line of `freeText` is `statement`, in any letter case. */
export function hasStatement(freeText: string, statement: string): boolean {
  return freeText.split('\n').some(line => isStatement(line, statement));
}

export function addStatement(freeText: string, statement: string): string {
  return `${freeText.trimEnd()}\n${statement}`.trimStart();
}

export function removeStatement(freeText: string, statement: string): string {
  return freeText
    .split('\n')
    .filter(line => !isStatement(line, statement))
    .join('\n');
}

function isStatement(line: string, statement: string): boolean {
  return line.trim().toLowerCase() === statement.toLowerCase();
}
