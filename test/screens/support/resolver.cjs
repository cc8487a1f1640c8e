const resolve = require(require('jest-expo/jest-preset').resolver);

/** As Metro does, falls back to a package's `import` entry when it has none for `require`. */
module.exports = (request, options) => {
  try {
    return resolve(request, options);
  } catch {
    return resolve(request, { ...options, conditions: ['import', 'default'] });
  }
};
