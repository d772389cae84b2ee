import { execSync } from 'node:child_process';

// Hermes ships no compiler for Linux on Arm.
const hasCompiler = !(process.platform === 'linux' && process.arch === 'arm64');
const bytecode = hasCompiler ? '' : '--no-bytecode';

execSync(`expo export -p ios -p android --output-dir dist/phones ${bytecode}`, {
  stdio: 'inherit',
});
