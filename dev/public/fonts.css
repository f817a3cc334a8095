/* -apple-system is the first family in react-native-web's system font stack. */
@font-face {
  font-family: '-apple-system';
  font-weight: 400;
  src: url('/node_modules/@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf');
}
@font-face {
  font-family: '-apple-system';
  font-weight: 500;
  src: url('/node_modules/@expo-google-fonts/inter/500Medium/Inter_500Medium.ttf');
}
@font-face {
  font-family: '-apple-system';
  font-weight: 600;
  src: url('/node_modules/@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf');
}
@font-face {
  font-family: '-apple-system';
  font-weight: 700;
  src: url('/node_modules/@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf');
}
@font-face {
  font-family: antoutline;
  src: url('/node_modules/@ant-design/icons-react-native/fonts/antoutline.ttf');
}
@font-face {
  font-family: antfill;
  src: url('/node_modules/@ant-design/icons-react-native/fonts/antfill.ttf');
}
