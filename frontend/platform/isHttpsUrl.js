// CommonJS, because metro.config.js applies the same rule in Node when it bundles a release.

/**
 * Returns whether a value is an HTTPS URL with a host.
 * @param {string | undefined} value
 * @returns {boolean}
 */
function isHttpsUrl(value) {
  return /^https:\/\/[^\s/]+\S*$/.test(value ?? '');
}

module.exports = { isHttpsUrl };
