const MAX_REPORTED_ISSUES = 20;

/** Invalid input to an operator command. The command line prints `message` without a stack. */
export class OperatorError extends Error {}

/** Each of `issues` names a location in the imported input and the constraint that it violates. */
export function createImportError(issues) {
  const lines = issues.slice(0, MAX_REPORTED_ISSUES);
  if (issues.length > lines.length) {
    lines.push(`and ${issues.length - lines.length} more`);
  }
  return new OperatorError(['Nothing was imported.', ...lines].join('\n  '));
}
