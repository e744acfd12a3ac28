@tailwind base;
@tailwind components;
@tailwind utilities;

/* The browser would cut a chart's dots at zero in half. */
svg {
  overflow: visible;
}
