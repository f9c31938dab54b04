const { execSync } = require('node:child_process');
const { hash } = require('node:crypto');
const { dirname } = require('node:path');
const { cssToReactNativeRuntimeOptions } = require('nativewind/dist/metro/common');
const { cssToReactNativeRuntime } = require('react-native-css-interop/css-to-rn');

/** NativeWind leaves styles out under jest. This compiles them for a phone, as its Metro plug-in does. */
exports.createTransformer = ({ platform }) => {
  let code;
  function compile(_source, path) {
    if (code) return code;
    const css = execSync(`npx tailwindcss --input "${path}"`, {
      cwd: dirname(require.resolve('@foredue/frontend/package.json')),
      env: { ...process.env, NATIVEWIND_OS: platform },
      stdio: 'pipe',
    });
    const styles = cssToReactNativeRuntime(css, {
      ...cssToReactNativeRuntimeOptions,
      inlineRem: 16,
    });
    return (code = `
      require('react-native-css-interop/dist/runtime/components');
      require('react-native-css-interop/dist/runtime/native/styles').injectData(${JSON.stringify(styles)});`);
  }
  return {
    process: (...file) => ({ code: compile(...file) }),
    getCacheKey: (...file) => hash('md5', compile(...file)),
  };
};
