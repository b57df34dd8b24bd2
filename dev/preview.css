@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  background: #0c1512;
  color-scheme: light dark;
}

/* A phone's width, centred in a desktop window. */
#root {
  display: flex;
  max-width: 430px;
  margin: 0 auto;
}

/* A phone draws no focus ring inside a text field. */
input:focus {
  outline: none;
}
