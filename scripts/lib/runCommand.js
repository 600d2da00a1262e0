/** A reader such as `head` closes the pipe when it has enough lines. */
function handleOutputError(error) {
  if (error.code !== 'EPIPE') {
    throw error;
  }
  process.exit();
}

/** Runs a commander program, and reports a failure without a stack trace. */
export function runCommand(program) {
  process.stdout.on('error', handleOutputError);
  program.parseAsync().catch(error => program.error(`error: ${error.message}`));
}
