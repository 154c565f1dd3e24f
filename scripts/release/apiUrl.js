/** Throws unless `apiUrl` can be the API address of a release build. CommonJS, for Metro's config. */
function assertReleaseApiUrl(apiUrl) {
  if (!/^https:\/\/[^\s/?#][^\s?#]*$/.test(apiUrl ?? '') || !URL.canParse(apiUrl)) {
    const received = apiUrl ? `"${apiUrl}"` : 'no value';
    throw new Error(
      `A release build requires STILLGOOD_API_URL to be an https:// base URL; received ${received}.`,
    );
  }
}

module.exports = { assertReleaseApiUrl };
