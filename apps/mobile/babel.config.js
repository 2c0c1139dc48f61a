module.exports = (api) => {
  api.cache(true);
  // zustand's ES build reads import.meta, which Metro's web bundle cannot run.
  return { presets: [['babel-preset-expo', { unstable_transformImportMeta: true }]] };
};
