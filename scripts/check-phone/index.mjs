// Checks what can be checked of the phone builds without Xcode or the Android SDK.
// Usage: npm run check:phone [-- CHECK...]
import {checkBundles} from './bundles.mjs';
import {checkAutolinking, checkCodegen} from './linking.mjs';
import {checkSyntax} from './syntax.mjs';

// Each check throws on failure.
const CHECKS = {
  syntax: checkSyntax,
  autolinking: checkAutolinking,
  codegen: checkCodegen,
  bundles: checkBundles,
};

const allNames = Object.keys(CHECKS);
const selectedNames = process.argv.slice(2);

for (const name of selectedNames.length > 0 ? selectedNames : allNames) {
  if (!allNames.includes(name)) {
    throw new Error(`CHECK must be one of ${allNames.join(', ')}, got ${name}`);
  }
  try {
    CHECKS[name]();
    console.log(`${name}: passed`);
  } catch (error) {
    console.error(`${name}: failed\n${error.message}\n${error.stdout ?? ''}`);
    process.exitCode = 1;
  }
}
