const { light, dark } = require("./src/theme/palette.json");

const channels = (hex) => [1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16)).join(" ");
const variables = (palette) =>
  Object.fromEntries(Object.entries(palette).map(([name, hex]) => [`--${name}`, channels(hex)]));
const rem = (px) => `${px / 16}rem`;
const type = (size, line) => [rem(size), rem(line)];

module.exports = {
  content: ["./App.tsx", "./src/**/*.tsx"],
  presets: [require("nativewind/preset")],
  darkMode: "class",
  theme: {
    colors: {
      transparent: "transparent",
      ...Object.fromEntries(Object.keys(light).map((name) => [name, `rgb(var(--${name}) / <alpha-value>)`])),
    },
    fontSize: {
      xs: type(11, 15),
      sm: type(13, 18),
      base: type(15, 21),
      lg: type(17, 23),
      xl: type(20, 26),
      "2xl": type(24, 30),
      "3xl": type(30, 38),
    },
    // Spacing is in points, so that larger text does not also widen every gap.
    spacing: Object.fromEntries(
      [0, 0.5, 1, 1.5, 2, 2.5, 3, 4, 5, 6, 8, 9, 10, 11, 12, 14, 16, 20, 24, 28, 32, 36, 40, 60, 96].map(
        (step) => [step, `${step * 4}px`],
      ),
    ),
  },
  plugins: [({ addBase }) => addBase({ ":root": variables(light), ".dark:root": variables(dark) })],
};
