const WEB_EXPORT = /(\?export_path=\.\/assets)\/.*/;

/** A Metro asset plugin. Fonts would keep `node_modules` in their path, a folder that many hosts don't upload. */
module.exports = (asset) => ({
  ...asset,
  httpServerLocation: asset.httpServerLocation.replace(WEB_EXPORT, '$1'),
});
