module.exports = function configureBabel(api) {
  api.cache(true);
  return {
    presets: ['babel-preset-expo'],
    // Drizzle's migration journal imports each migration as SQL text.
    plugins: [['inline-import', { extensions: ['.sql'] }]],
  };
};
