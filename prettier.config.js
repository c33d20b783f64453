export default {
  printWidth: 100,
  singleQuote: true,
  bracketSameLine: true,
  trailingComma: 'es5',
  plugins: ['prettier-plugin-tailwindcss'],
  tailwindConfig: './app/tailwind.config.js',
};
