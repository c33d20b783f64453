@tailwind base;
@tailwind components;
@tailwind utilities;

::placeholder {
  color: theme(colors.grey) !important;
}
