module.exports = (api) => {
  const isTest = api.env("test");
  return {
    presets: [["babel-preset-expo", { jsxImportSource: "nativewind" }], "nativewind/babel"],
    // Jest runs CommonJS, which has no `import()`.
    plugins: isTest ? ["dynamic-import-node"] : [],
  };
};
