@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}
@font-face {
  font-family: Anton-Regular;
  src: url('@expo-google-fonts/anton/400Regular/Anton_400Regular.ttf');
}
@font-face {
  font-family: SpaceMono-Regular;
  src: url('@expo-google-fonts/space-mono/400Regular/SpaceMono_400Regular.ttf');
}
@font-face {
  font-family: SpaceMono-Bold;
  src: url('@expo-google-fonts/space-mono/700Bold/SpaceMono_700Bold.ttf');
}
@font-face {
  font-family: DMSerifDisplay-Regular;
  src: url('@expo-google-fonts/dm-serif-display/400Regular/DMSerifDisplay_400Regular.ttf');
}
@font-face {
  font-family: DMSerifDisplay-Italic;
  src: url('@expo-google-fonts/dm-serif-display/400Regular_Italic/DMSerifDisplay_400Regular_Italic.ttf');
}

/* Off a Mac, this is the first name in react-native-web's system font list. Inter is closer to a phone's face. */
@font-face {
  font-family: 'Segoe UI';
  font-weight: 100 900;
  src: url('@fontsource-variable/inter/files/inter-latin-wght-normal.woff2');
  size-adjust: 96%;
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}
#root {
  display: flex;
  flex-direction: column;
  overflow: hidden;
}

.desk {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 40px;
  min-height: 0;
  background: #2b2d35;
  color: #f0f2f5;
  font:
    14px 'Segoe UI',
    sans-serif;
  color-scheme: dark;
}
.desk iframe {
  width: 390px;
  height: min(844px, 94vh);
  border: 8px solid #000;
  border-radius: 32px;
  color-scheme: normal;
}
.desk aside {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(260px, 1fr));
  gap: 14px;
  width: min(620px, 100vw - 490px);
  max-height: 94vh;
  overflow-y: auto;
}
.desk h1 {
  grid-column: 1 / -1;
  margin: 0;
  font-size: 20px;
}
.desk fieldset {
  display: grid;
  align-content: start;
  gap: 8px;
  margin: 0;
  border: 1px solid #555966;
  border-radius: 10px;
}
.desk button,
.desk input {
  padding: 6px;
  font: inherit;
}
.desk .item {
  display: grid;
  gap: 2px;
  padding: 10px 12px;
  border: 0;
  border-radius: 12px;
  background: #15171d;
  text-align: left;
  white-space: pre-line;
  cursor: pointer;
}
.desk .scheduled {
  max-height: 260px;
  overflow-y: auto;
}

/* react-native-web paints the thumb of a switch teal while it is on, whatever `thumbColor` says. */
div:has(+ input[role='switch']) {
  background-color: white !important;
}

/* On a phone, text in a row gives way only if its style says so. A browser's always does, which would hide an overflow. */
:where([dir='auto']) {
  flex-shrink: 0;
  min-width: 0;
  max-width: 100%;
}
