/** Runs a commander program, and reports a failure without a stack trace. */
export function runCommand(program) {
  program.parseAsync().catch(error => program.error(`error: ${error.message}`));
}
