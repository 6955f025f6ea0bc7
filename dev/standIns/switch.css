/* react-native-web ignores thumbColor while a Switch is on, and paints the thumb teal. */
div:has(> input[role='switch']) > div:nth-child(2) {
  background-color: #fff !important;
}
