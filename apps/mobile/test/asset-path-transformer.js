// A font resolves to its path, so that `graphics.loadAssetBytes` can read the real file.
module.exports = {
  process: (_source, filePath) => ({ code: `module.exports = ${JSON.stringify(filePath)}` }),
}
