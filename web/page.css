@import 'maplibre-gl/dist/maplibre-gl.css';

@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

#root {
  position: fixed;
  inset: 0;
  display: flex;
}

/* The panel hangs below the screen. With "hidden", focusing a control would scroll the whole app to it. */
main {
  overflow: clip !important;
}
