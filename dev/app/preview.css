/* Gives react-native-web's system font stack a face close to the phones' on every desktop. */
@font-face {
  font-family: 'Segoe UI';
  font-weight: 100 900;
  src: url('@fontsource-variable/inter/files/inter-latin-wght-normal.woff2') format('woff2');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  background: #1e0838;
  font-family: 'Segoe UI', sans-serif;
  overflow: hidden;
}

#root {
  display: flex;
}

/* React Native's layout defaults, which react-native-svg does not apply on the web. */
svg {
  flex-shrink: 0;
  position: relative;
}

.system-dialog {
  background: #f2f2f7;
  border: 0;
  border-radius: 16px 16px 0 0;
  box-sizing: border-box;
  margin: auto 0 0;
  max-width: none;
  padding: 4px 20px 34px;
  width: 100%;
}

.system-dialog img {
  border-radius: 8px;
  height: 180px;
  margin-right: 8px;
}

.system-dialog p {
  overflow-wrap: anywhere;
  white-space: pre-wrap;
}

.system-dialog form {
  display: flex;
  gap: 8px;
}

.system-dialog button {
  background: #fff;
  border: 0;
  border-radius: 12px;
  color: #0058d0;
  flex: 1;
  font: inherit;
  height: 48px;
}
