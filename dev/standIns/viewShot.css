/*
 * In a browser, react-native-view-shot finds a font's baseline with an inline image that it appends
 * to the body. Tailwind's reset makes images blocks, which would move the card's text down.
 */
body > div > img {
  display: inline !important;
}
