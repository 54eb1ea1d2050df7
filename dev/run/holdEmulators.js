// Run by `firebase emulators:exec`. It signals readiness, then runs until stdin closes. Stdin
// also closes if the parent process is killed, so the emulators never outlive it.
require('node:fs').writeFileSync(process.env.EMULATORS_READY_FILE, '');
process.stdin.resume();
