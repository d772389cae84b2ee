import { execSync } from 'node:child_process';

// Hermes ships no compiler for Linux on Arm.
const hasCompiler = !(process.platform === 'linux' && process.arch === 'arm64');
const bytecode = hasCompiler ? '' : '--no-bytecode';

// As in a release build, the source map takes the debug information out of the bytecode.
execSync(`expo export -p ios -p android --source-maps --output-dir dist/phones ${bytecode}`, {
  stdio: 'inherit',
});
