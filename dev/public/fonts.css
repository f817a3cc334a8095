/* -apple-system is the first family in react-native-web's system font stack.
   The range leaves out the hyphen, which Inter widens along with tabular figures. */
@font-face {
  font-family: '-apple-system';
  font-weight: 400;
  unicode-range: U+0-2C, U+2E-10FFFF;
  src: url('/node_modules/@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf');
}
@font-face {
  font-family: '-apple-system';
  font-weight: 500;
  unicode-range: U+0-2C, U+2E-10FFFF;
  src: url('/node_modules/@expo-google-fonts/inter/500Medium/Inter_500Medium.ttf');
}
@font-face {
  font-family: '-apple-system';
  font-weight: 600;
  unicode-range: U+0-2C, U+2E-10FFFF;
  src: url('/node_modules/@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf');
}
@font-face {
  font-family: '-apple-system';
  font-weight: 700;
  unicode-range: U+0-2C, U+2E-10FFFF;
  src: url('/node_modules/@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf');
}
@font-face {
  font-family: antoutline;
  src: url('/node_modules/@ant-design/icons-react-native/fonts/antoutline.ttf');
}
