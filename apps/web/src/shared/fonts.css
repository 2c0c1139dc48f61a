/* Text paints at once in the fallback, which is scaled to Poppins' widths so that the swap moves little. */
@font-face {
  font-family: 'Poppins fallback';
  src: local('Arial'), local('Roboto'), local('Liberation Sans');
  size-adjust: 112%;
}

@font-face {
  font-family: 'Poppins fallback';
  font-weight: 600 700;
  src: local('Arial Bold'), local('Arial-BoldMT'), local('Roboto Bold'), local('Liberation Sans Bold');
  size-adjust: 107%;
}

@font-face {
  font-family: Poppins;
  font-weight: 400;
  font-display: swap;
  src: url('@fontsource/poppins/files/poppins-latin-400-normal.woff2');
  unicode-range: U+0-FF, U+131, U+152-153, U+2000-206F, U+20AC, U+2212;
}

@font-face {
  font-family: Poppins;
  font-weight: 600;
  font-display: swap;
  src: url('@fontsource/poppins/files/poppins-latin-600-normal.woff2');
  unicode-range: U+0-FF, U+131, U+152-153, U+2000-206F, U+20AC, U+2212;
}

@font-face {
  font-family: Poppins;
  font-weight: 700;
  font-display: swap;
  src: url('@fontsource/poppins/files/poppins-latin-700-normal.woff2');
  unicode-range: U+0-FF, U+131, U+152-153, U+2000-206F, U+20AC, U+2212;
}

@font-face {
  font-family: Poppins;
  font-weight: 400;
  font-display: swap;
  src: url('@fontsource/poppins/files/poppins-latin-ext-400-normal.woff2');
  unicode-range: U+100-130, U+132-151, U+154-2BA, U+1E00-1EFF;
}

@font-face {
  font-family: Poppins;
  font-weight: 600;
  font-display: swap;
  src: url('@fontsource/poppins/files/poppins-latin-ext-600-normal.woff2');
  unicode-range: U+100-130, U+132-151, U+154-2BA, U+1E00-1EFF;
}

@font-face {
  font-family: Poppins;
  font-weight: 700;
  font-display: swap;
  src: url('@fontsource/poppins/files/poppins-latin-ext-700-normal.woff2');
  unicode-range: U+100-130, U+132-151, U+154-2BA, U+1E00-1EFF;
}
